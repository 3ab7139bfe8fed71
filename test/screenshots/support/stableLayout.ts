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
    const textElements = [...document.querySelectorAll('[dir="auto"]')];
    const drawingCount = document.querySelectorAll('svg').length;
    return [drawingCount, ...textElements.map(describeElement)].join(';');
  }

  function isFiniteAndRunning({ playState, effect }: Animation): boolean {
    return playState === 'running' && effect?.getTiming().iterations !== Infinity;
  }

  let previousLayout = '';
  let stableFrameCount = 0;
  while (stableFrameCount < STABLE_FRAME_COUNT && performance.now() < deadline) {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    // react-native-web calls `onLayout` from a timer, which can be delayed by several frames.
    await new Promise((resolve) => setTimeout(resolve));
    const layout = describeLayout();
    const isStable =
      layout === previousLayout && !document.getAnimations().some(isFiniteAndRunning);
    stableFrameCount = isStable ? stableFrameCount + 1 : 0;
    previousLayout = layout;
  }
}
