import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Left alone, Firebase registers with Google at first launch. With both flags off it waits to be asked for a token. */
export const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const flag of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])
      addMetaDataItemToMainApplication(getMainApplicationOrThrow(mod.modResults), flag, 'false');
    return mod;
  });
