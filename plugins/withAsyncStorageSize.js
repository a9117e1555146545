const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
const DATABASE_SIZE_MB = 100;

/** AsyncStorage on Android stops at 6 MB by default; 100,000 reviews need 10 MB. */
module.exports = function withAsyncStorageSize(appConfig) {
    return withGradleProperties(appConfig, (config) => {
        config.modResults = [
            ...config.modResults.filter((item) => item.key !== PROPERTY_KEY),
            { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
        ];
        return config;
    });
};
