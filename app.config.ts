import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BRAND_BLUE = '#0A3A8F';
const CAMERA_PERMISSION = 'Taktline uses the camera to scan codes and to photograph parts and documents.';

const config: ExpoConfig = {
  name: 'Taktline',
  slug: 'taktline',
  scheme: 'taktline',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: 'app.taktline',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: 'Taktline connects to your company’s server on this network.' },
  },
  android: {
    package: 'app.taktline',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_BLUE,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_BLUE }],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Taktline attaches the photos you choose to your records.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

// The default of 6 MB is too small for the cache and the offline queue together.
export default withGradleProperties(config, (gradle) => {
  gradle.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' });
  return gradle;
});
