// Lets this file import TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config';

const config: ExpoConfig = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
