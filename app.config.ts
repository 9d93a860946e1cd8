// The phone app's name, icons and permissions. docs/phone-app.md says how to build it.
import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { version } from './package.json';

// Expo compiles this file alone, and not what it imports.
const { palettes }: typeof import('./theme/palettes') = requireTypeScript('./theme/palettes', __filename);
const { withRelease }: typeof import('./scripts/native/withRelease') = requireTypeScript(
  './scripts/native/withRelease',
  __filename,
);
const { withoutPush }: typeof import('./scripts/native/withoutPush') = requireTypeScript(
  './scripts/native/withoutPush',
  __filename,
);

const APP_ID = process.env.APP_ID?.trim() || 'org.faodoi.app';
const NAVY = palettes.dark.card;

const WORDS = {
  en: {
    CFBundleDisplayName: 'Faodoi',
    NSLocationWhenInUseUsageDescription:
      'Faodoi shows where you are and how far each fire is. If you are in a team, it sends your position to central control when you log in or choose to send it.',
    NSCameraUsageDescription: 'Faodoi uses the camera for photos that you send in the team chat.',
    NSPhotoLibraryUsageDescription: 'Faodoi opens the photos that you choose to send in the team chat.',
  },
  th: {
    CFBundleDisplayName: 'เฝ้าดอย',
    NSLocationWhenInUseUsageDescription:
      'เฝ้าดอยใช้ตำแหน่งเพื่อแสดงว่าคุณอยู่ที่ใดและห่างจากไฟเท่าไร หากคุณอยู่ในชุดปฏิบัติการ แอปจะส่งตำแหน่งให้ศูนย์สั่งการเมื่อเข้าสู่ระบบหรือเมื่อคุณกดส่ง',
    NSCameraUsageDescription: 'เฝ้าดอยใช้กล้องเพื่อถ่ายรูปที่คุณจะส่งในแชต',
    NSPhotoLibraryUsageDescription: 'เฝ้าดอยเปิดเฉพาะรูปที่คุณเลือกส่งในแชต',
  },
};

const config: ExpoConfig = {
  name: WORDS.en.CFBundleDisplayName,
  slug: 'faodoi',
  scheme: 'faodoi',
  version,
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(WORDS).map(([language, ios]) => [
      language,
      { ios, android: { app_name: ios.CFBundleDisplayName } },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...WORDS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // A backup would carry the chat to a cloud account, and bring it back after a logout.
    allowBackup: false,
    // WRITE_EXTERNAL_STORAGE stays: up to Android 9 the image picker opens no camera without it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(WORDS) }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: palettes.light.accent }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/brand/splash.png', imageWidth: 200, backgroundColor: NAVY }],
  ],
};

const releaseOnly = process.env.APP_VARIANT === 'development' ? [] : [withRelease];

// The first plugin listed has the last word on a generated file.
export default { ...config, plugins: [withoutPush, ...(config.plugins ?? []), ...releaseOnly] };
