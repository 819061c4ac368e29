import type { ExpoConfig } from 'expo/config';
import english from './permission-texts/en.json' with { type: 'json' };
import palette from './src/theme/palette.json' with { type: 'json' };

const IDENTIFIER = 'app.jorakhata';
const MARK = './assets/mark.png';
const ADAPTIVE_ICON = './assets/adaptive-icon.png';

const apiUrl = process.env.API_URL;
const downloadUrl = new URL(
  process.env.DOWNLOAD_URL || `https://play.google.com/store/apps/details?id=${IDENTIFIER}`,
).href;
const sentryDsn = process.env.SENTRY_DSN;
if (apiUrl && !apiUrl.startsWith('https://')) throw new Error('API_URL is not an https address');

const config: ExpoConfig = {
  name: 'Jorakhata',
  slug: 'jorakhata',
  scheme: 'jorakhata',
  version: '2.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './permission-texts/en.json', bn: './permission-texts/bn.json' },
  ios: {
    bundleIdentifier: IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...english.ios,
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['whatsapp', 'whatsapp-smb'],
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: IDENTIFIER,
    // The server is the books' backup, so they need not go to a Google account too.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON,
      monochromeImage: ADAPTIVE_ICON,
      backgroundColor: palette.light.sky,
    },
    blockedPermissions: [
      'android.permission.WRITE_CONTACTS',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    './android-plugin.cjs',
    'expo-background-task',
    ['expo-camera', { recordAudioAndroid: false }],
    'expo-contacts',
    'expo-image-picker',
    'expo-local-authentication',
    'expo-localization',
    'expo-speech-recognition',
    ['expo-notifications', { icon: MARK, color: palette.light.sky }],
    [
      'expo-splash-screen',
      {
        image: MARK,
        imageWidth: 120,
        backgroundColor: palette.light.sky,
        dark: { image: MARK, backgroundColor: palette.dark.sky },
      },
    ],
    // Its plugin uploads source maps, which fails a build that has no Sentry account.
    ...(sentryDsn ? ['@sentry/react-native/expo'] : []),
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl, downloadUrl, sentryDsn },
};

export default config;
