import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;

/** Drags a finger from the centre of `target` by `offset` points. */
export async function swipeFrom(target: Locator, offset: { x: number; y: number }): Promise<void> {
  // A trial waits until `target` is stable and uncovered.
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (offset.x * step) / STEP_COUNT;
    const y = box.y + box.height / 2 + (offset.y * step) / STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
