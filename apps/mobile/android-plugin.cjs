const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withAppBuildGradle,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const GRADLE_PROPERTIES = {
  // AsyncStorage otherwise stops at 6 MB, which a busy shop fills in a month.
  AsyncStorage_db_size_in_MB: '2048',
  reactNativeArchitectures: 'armeabi-v7a,arm64-v8a',
  'android.enableMinifyInReleaseBuilds': 'true',
};
const SIGNING = "apply from: rootProject.file('../android-signing.gradle')";
const WHATSAPP = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'whatsapp' } }],
};

const withProperties = (config) =>
  withGradleProperties(config, (mod) => {
    for (const [key, value] of Object.entries(GRADLE_PROPERTIES))
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, key, value);
    return mod;
  });

const withReleaseKey = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += `\n${SIGNING}\n`;
    return mod;
  });

/**
 * Android 15 wraps text by its ink, while React Native measures it by its advance. Bangla is wider
 * in ink, so a label's last word would wrap out of sight.
 */
const withWholeLabels = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    return mod;
  });

/** Since Android 11, an app can see only the other apps that it declares. */
const withWhatsAppQuery = (config) =>
  withAndroidManifest(config, (mod) => {
    const { queries } = mod.modResults.manifest;
    if (!JSON.stringify(queries).includes('"whatsapp"')) queries.push({ intent: [WHATSAPP] });
    return mod;
  });

/** A Bluetooth scanner counts as a change of navigation device, which would restart the app. */
const withScannerConnections = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set(activity['android:configChanges'].split('|')).add('navigation');
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withProperties,
    withReleaseKey,
    withWholeLabels,
    withWhatsAppQuery,
    withScannerConnections,
  ]);
