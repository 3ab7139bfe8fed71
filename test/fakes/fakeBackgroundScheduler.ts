export function createFakeBackgroundScheduler() {
  const scheduler = {
    isRegistered: false,
    async registerTask() {
      scheduler.isRegistered = true;
    },
    async unregisterTask() {
      scheduler.isRegistered = false;
    },
  };
  return scheduler;
}
