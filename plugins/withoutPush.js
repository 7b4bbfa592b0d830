const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const withoutEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutFirebaseStart = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });

/** Undoes expo-notifications' set-up for push. List it first: plugins run last to first. */
module.exports = (config) => withoutFirebaseStart(withoutEntitlement(config));
