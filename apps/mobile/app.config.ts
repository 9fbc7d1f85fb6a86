import type { ExpoConfig } from 'expo/config';
import 'tsx/cjs';

// Expo compiles this file alone, so the tokens are loaded through tsx.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { colors } = require('@loyalty/theme/tokens') as typeof import('@loyalty/theme/tokens');

const APP_ID = process.env.APP_ID ?? 'com.example.loyalty';
const androidMapsKey = process.env.ANDROID_MAPS_KEY;

const REASONS = {
  en: {
    NSCameraUsageDescription: 'The camera reads the code on your receipt.',
    NSLocationWhenInUseUsageDescription: 'Your location sorts branches by distance. It stays on this phone.',
  },
  ja: {
    NSCameraUsageDescription: 'レシートのコードを読み取るためにカメラを使用します。',
    NSLocationWhenInUseUsageDescription:
      '店舗を近い順に表示するために使用します。位置情報が端末の外に送られることはありません。',
  },
};

const config: ExpoConfig = {
  name: process.env.CHAIN_NAME ?? '串どころ',
  slug: 'loyalty',
  scheme: 'loyalty',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: { ios: REASONS.en }, ja: { ios: REASONS.ja } },
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.accent.DEFAULT },
    blockedPermissions: [
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: colors.accent.DEFAULT },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: colors.accent.DEFAULT },
    ],
    ['expo-localization', { supportedLocales: ['ja', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: REASONS.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { hasAndroidMapsKey: Boolean(androidMapsKey) },
  experiments: { reactCompiler: true },
};

export default config;
