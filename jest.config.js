const nodeTransform = require('./test/nodeTransform');

const ROOTS = ['src', 'contract', 'functions', 'config', 'dev', 'test'];
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@gorhom',
  '@noble',
  '@scure',
  '@shopify',
  'lucide-react-native',
  'mediabunny',
  'uuid',
];

/** Runs the `.test.tsx` files with the React Native and Expo modules of `platform`. */
function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ROOTS,
    testMatch: ['**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': createScreenTransform(platform),
      '\\.mjs$': createScreenTransform(platform),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['./test/hermesSetup.ts'],
    setupFilesAfterEnv: ['./test/screenSetup.ts'],
  };
}

function createScreenTransform(platform) {
  return [
    'babel-jest',
    {
      presets: ['babel-preset-expo'],
      plugins: ['@babel/plugin-transform-dynamic-import'],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
}

module.exports = {
  // A screen suite's first test also transforms the app's modules.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      roots: ROOTS,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(integration|rules|native)/'],
      ...nodeTransform,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
