const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADER_PACKAGE = 'com.google.android.datatransport.runtime';
const UPLOADER_COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
];

/** Removes the components through which ML Kit uploads diagnostics from the merged Android manifest. */
module.exports = function withoutMlKitUploader(expoConfig) {
  return withAndroidManifest(expoConfig, (config) => {
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    for (const [tagName, className] of UPLOADER_COMPONENTS) {
      const name = `${UPLOADER_PACKAGE}.${className}`;
      const otherElements = (application[tagName] ?? []).filter(({ $ }) => $['android:name'] !== name);
      application[tagName] = [...otherElements, { $: { 'android:name': name, 'tools:node': 'remove' } }];
    }
    return config;
  });
};
