const nodeTransform = require('./test/nodeTransform');

/** These tests need running emulators. `npm run test:integration` starts them. */
module.exports = {
  roots: ['test/integration', 'test/rules'],
  testMatch: ['**/*.test.ts'],
  // The Functions emulator starts a process for each function's first or concurrent call.
  testTimeout: 90_000,
  maxWorkers: 1,
  ...nodeTransform,
};
