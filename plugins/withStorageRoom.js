const { withGradleProperties } = require('expo/config-plugins');

const CAP = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises Android's cap on AsyncStorage from 6 MB. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter((line) => line.key !== CAP.key), CAP];
    return mod;
  });
