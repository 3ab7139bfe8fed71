export function createFakeLogger() {
  const entries: { message: string; error?: unknown }[] = [];
  return {
    entries,
    logError(message: string, error?: unknown) {
      entries.push({ message, error });
    },
  };
}
