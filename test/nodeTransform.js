/** Jest options that run TypeScript and ES-module dependencies in plain Node. */
module.exports = {
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-modules-commonjs',
          '@babel/plugin-transform-dynamic-import',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!@noble/|@scure/)'],
};
