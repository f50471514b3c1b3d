import type { ExpoConfig } from 'expo/config';

const NAVY = '#12304F';
const DEVELOPMENT_IDENTIFIER = 'com.example.vanitynumbers';
const STORE_BUILD_SETTINGS = [
  'EXPO_PUBLIC_SERVER_URL',
  'IOS_BUNDLE_ID',
  'ANDROID_PACKAGE',
  'EAS_PROJECT_ID',
];

/**
 * Libraries declare these, but the app uses the system pickers and never the camera or biometrics.
 * WRITE_EXTERNAL_STORAGE is not listed, because the crop picker requires it up to Android 10.
 */
const UNUSED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'RECEIVE_BOOT_COMPLETED',
];

const { env } = process;
const serverUrl = env.EXPO_PUBLIC_SERVER_URL ?? '';
const linkHosts = serverUrl.startsWith('https://') ? [new URL(serverUrl).host] : [];

if (env.STORE_BUILD) {
  const missingNames = STORE_BUILD_SETTINGS.filter((name) => !env[name]);
  if (missingNames.length > 0) throw new Error(`A store build needs ${missingNames.join(', ')}`);
  if (linkHosts.length === 0)
    throw new Error('A store build needs an https:// EXPO_PUBLIC_SERVER_URL');
}

const config: ExpoConfig = {
  name: 'Vanity Numbers',
  slug: 'vanity-numbers',
  scheme: 'vanity-numbers',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: '../common/assets/icon.png',
  locales: { ar: './locales/ar.json' },
  ios: {
    bundleIdentifier: env.IOS_BUNDLE_ID ?? DEVELOPMENT_IDENTIFIER,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleLocalizations: ['en', 'ar'],
      NSPhotoLibraryUsageDescription:
        'Choose photos for your listing, or of your ownership certificate.',
    },
  },
  android: {
    package: env.ANDROID_PACKAGE ?? DEVELOPMENT_IDENTIFIER,
    googleServicesFile: env.GOOGLE_SERVICES_FILE,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: '../common/assets/mark.png',
      monochromeImage: '../common/assets/mark.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/listings/', '/users/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  orientation: 'portrait',
  plugins: [
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-notifications',
      { icon: '../common/assets/mark.png', color: NAVY, defaultChannel: 'default' },
    ],
    [
      'expo-splash-screen',
      { image: '../common/assets/mark.png', imageWidth: 240, backgroundColor: NAVY },
    ],
  ],
  extra: { eas: { projectId: env.EAS_PROJECT_ID } },
};

export default config;
