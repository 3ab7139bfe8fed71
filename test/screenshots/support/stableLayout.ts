/**
 * Runs in the page. Resolves once fonts are loaded, finite CSS animations have ended and no text
 * has moved or faded for several frames. Text that animates in a loop ends the wait at the deadline.
 */
export async function waitForStableLayout(): Promise<void> {
  const STABLE_FRAME_COUNT = 10;
  const deadline = performance.now() + 8000;

  function describeElement(element: Element): string {
    const { x, y, width, height } = element.getBoundingClientRect();
    let opacity = 1;
    for (let node: Element | null = element; node; node = node.parentElement) {
      opacity *= Number(getComputedStyle(node).opacity);
    }
    return [x + width / 2, y, height, opacity * 100].map(Math.round).join();
  }

  function describeLayout(): string {
    // react-native-web gives each Text and TextInput a `dir` attribute.
    return [...document.querySelectorAll('[dir="auto"]')].map(describeElement).join(';');
  }

  function isFiniteAndRunning({ playState, effect }: Animation): boolean {
    return playState === 'running' && effect?.getTiming().iterations !== Infinity;
  }

  let previousLayout = '';
  let stableFrameCount = 0;
  while (stableFrameCount < STABLE_FRAME_COUNT && performance.now() < deadline) {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    const layout = describeLayout();
    const isStable =
      layout === previousLayout && !document.getAnimations().some(isFiniteAndRunning);
    stableFrameCount = isStable ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}
