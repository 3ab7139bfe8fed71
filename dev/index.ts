/* eslint-disable @typescript-eslint/no-require-imports -- Each entry throws on the other's platform, and must register the app synchronously. */
import '@expo/metro-runtime';
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/browserEntry');
else require('./device/deviceEntry');
