import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the push entitlement that expo-notifications adds; a local notification does not need it. */
const withoutRemotePush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutRemotePush;
