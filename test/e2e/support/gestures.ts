import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Starts a touch at the centre of `target`. The offsets of `moveTouch` are relative to that point. */
export async function startTouch(target: Locator) {
  // A trial waits until `target` is stable and uncovered.
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());

  function dispatchTouch(type: 'touchStart' | 'touchMove', offsetX: number, offsetY: number) {
    const touchPoints = [{ x: x + width / 2 + offsetX, y: y + height / 2 + offsetY }];
    return session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  await dispatchTouch('touchStart', 0, 0);
  return {
    moveTouch: (offsetX: number, offsetY = 0) => dispatchTouch('touchMove', offsetX, offsetY),
    endTouch: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}

/** Swipes from the centre of `target` by `offset` points. */
export async function swipeFrom(target: Locator, offset: { x: number; y: number }): Promise<void> {
  const { moveTouch, endTouch } = await startTouch(target);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await moveTouch((offset.x * step) / STEP_COUNT, (offset.y * step) / STEP_COUNT);
  }
  await endTouch();
}
