const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

// React Native takes a wake lock for the service's task.
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'];

/** Gives react-native-background-actions' service the type without which Android 14 refuses it. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const names = PERMISSIONS.map((name) => `android.permission.${name}`);
    AndroidConfig.Permissions.ensurePermissions(mod.modResults, names);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      {
        $: {
          'android:name': SERVICE,
          'android:foregroundServiceType': 'dataSync',
          'android:exported': 'false',
        },
      },
    ];
    return mod;
  });
