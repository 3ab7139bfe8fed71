const nodeTransform = require('./test/nodeTransform');

module.exports = {
  projects: [
    {
      displayName: 'node',
      roots: ['src', 'contract', 'functions', 'dev', 'test'],
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(integration|rules)/'],
      ...nodeTransform,
    },
  ],
};
