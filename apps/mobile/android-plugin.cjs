const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const STORAGE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '2048' };
const WHATSAPP = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'whatsapp' } }],
};

/** AsyncStorage otherwise stops at 6 MB, which a busy shop fills in a month. */
const withRoomForBooks = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== STORAGE.key), STORAGE];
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
  withPlugins(config, [withRoomForBooks, withWhatsAppQuery, withScannerConnections]);
