const { version } = require('../package.json');

const APP_ID = process.env.APP_ID ?? 'app.glassine';
const server = process.env.SERVER_URL ? new URL(process.env.SERVER_URL) : undefined;
const complianceCode = process.env.EXPORT_COMPLIANCE_CODE;

// Paths go through the parent folder so that a config in a sibling workspace can extend this one.
const here = (path) => `../mobile/${path}`;

const faceIDPermission = 'Glassine uses Face ID to unlock your files.';
const cameraPermission = 'Glassine takes a photo to attach to a release, if the signer agrees.';
const photosPermission = 'Glassine encrypts the photos that you choose before it uploads them.';
const savePhotosPermission = 'Glassine saves the photos that you download to your library.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Glassine',
  slug: 'glassine',
  version,
  scheme: 'glassine',
  icon: here('assets/icon.png'),
  userInterfaceStyle: 'automatic',
  extra: { serverUrl: server?.origin },
  ios: {
    bundleIdentifier: APP_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    supportsTablet: true,
    associatedDomains: server && [`applinks:${server.host}`],
    // App Store Connect refuses the first key without the second. With neither, it asks for each build.
    infoPlist: complianceCode
      ? { ITSAppUsesNonExemptEncryption: true, ITSEncryptionExportComplianceCode: complianceCode }
      : {},
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: here('assets/adaptive-icon.png'),
      monochromeImage: here('assets/adaptive-icon.png'),
      backgroundColor: '#1D4E89',
    },
    // The system's pickers need no right to read the library, and Play refuses apps that ask in vain.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_IMAGES',
    ],
    intentFilters: server && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: ['/s/', '/join'].map((pathPrefix) => ({
          scheme: 'https',
          host: server.hostname,
          pathPrefix,
        })),
      },
    ],
  },
  web: { output: 'single' },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    'expo-asset',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-image',
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission }],
    'expo-mail-composer',
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission,
        isAccessMediaLocationEnabled: true,
        granularPermissions: [],
      },
    ],
    ['expo-notifications', { icon: here('assets/notification-icon.png'), color: '#1D4E89' }],
    ['expo-secure-store', { faceIDPermission }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: here('assets/splash.png'),
        imageWidth: 96,
        backgroundColor: '#F4F1EC',
        dark: { backgroundColor: '#0D0D0F' },
      },
    ],
    'expo-sqlite',
    'expo-status-bar',
    'expo-system-ui',
    'expo-video',
    'expo-web-browser',
    'react-native-libsodium',
    here('plugins/withoutBackups.js'),
    here('plugins/withUploadService.js'),
  ],
};
