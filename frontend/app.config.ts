import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APP_IDENTIFIER = 'sr.kasklaar.app';
const BRAND_COLOR = '#0071AE';
const DARK_BRAND_COLOR = '#0C3550';

const CAMERA_PERMISSION_TEXTS = {
  nl: 'Kasklaar gebruikt de camera om commissiestaten en bonnen te fotograferen.',
  en: 'Kasklaar uses the camera to photograph commission sheets and receipts.',
};

function isHttpsUrl(url: string): boolean {
  return URL.canParse(url) && new URL(url).protocol === 'https:';
}

/** Android 8 and older permit cleartext by default. The debug manifest overrides this. */
function withoutCleartextTraffic(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });
}

/** expo-notifications always adds this entitlement, which a local notification does not need. */
function withoutPushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const usesHttps = isHttpsUrl(apiUrl);
  // Expo CLI sets NODE_ENV to "production" whenever it makes a release bundle.
  if (process.env.NODE_ENV === 'production' && !usesHttps) {
    throw new Error(`EXPO_PUBLIC_API_URL="${apiUrl}" must be an https URL in a release build`);
  }

  const config: ExpoConfig = {
    name: 'Kasklaar',
    slug: 'kasklaar',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    locales: {
      nl: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.nl } },
      en: { ios: { NSCameraUsageDescription: CAMERA_PERMISSION_TEXTS.en } },
    },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: 'nl',
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !usesHttps,
        },
      },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: 1,
      // A restored backup would replay an old device queue on another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.USE_BIOMETRIC',
        'android.permission.USE_FINGERPRINT',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: CAMERA_PERMISSION_TEXTS.nl,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      ['expo-localization', { supportedLocales: ['nl', 'en'] }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/adaptive-icon.png',
          imageWidth: 240,
          backgroundColor: BRAND_COLOR,
          dark: { backgroundColor: DARK_BRAND_COLOR },
        },
      ],
    ],
  };
  return withoutPushEntitlement(withoutCleartextTraffic(config));
}
