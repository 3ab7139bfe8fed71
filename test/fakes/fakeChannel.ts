/** Delivers messages asynchronously and in order, while `canDeliver` holds and it is not paused. */
export function createFakeChannel(canDeliver: () => boolean) {
  const deliveries: (() => void)[] = [];
  let isPaused = false;

  function flushMessages() {
    void Promise.resolve().then(() => {
      while (deliveries.length > 0 && !isPaused && canDeliver()) deliveries.shift()!();
    });
  }

  return {
    flushMessages,
    sendMessage(deliver: () => void) {
      deliveries.push(deliver);
      flushMessages();
    },
    setPaused(value: boolean) {
      isPaused = value;
      flushMessages();
    },
    /** Discards the undelivered messages, as the end of a process does. */
    dropMessages() {
      deliveries.length = 0;
    },
  };
}
