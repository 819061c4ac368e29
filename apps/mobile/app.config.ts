import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Jorakhata',
  slug: 'jorakhata',
  scheme: 'jorakhata',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
};

export default config;
