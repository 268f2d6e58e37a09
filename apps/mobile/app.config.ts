import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Recovery Tracker',
  slug: 'recovery-tracker',
  version: '0.1.0',
  scheme: 'recoverytracker',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true, default: false } }], 'expo-sqlite'],
  experiments: { reactCompiler: true },
  extra: { build: 1 },
};

export default config;
