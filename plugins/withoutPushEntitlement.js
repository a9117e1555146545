const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, which local reminders do not need. List this plugin before it. */
module.exports = function withoutPushEntitlement(appConfig) {
    return withEntitlementsPlist(appConfig, (config) => {
        delete config.modResults['aps-environment'];
        return config;
    });
};
