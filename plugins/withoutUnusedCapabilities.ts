import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** The expo-widgets plugin always declares push notifications and Live Activities. The app uses neither. */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  const configWithoutPush = withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });
  return withInfoPlist(configWithoutPush, (plistConfig) => {
    delete plistConfig.modResults.NSSupportsLiveActivities;
    delete plistConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return plistConfig;
  });
};

export default withoutUnusedCapabilities;
