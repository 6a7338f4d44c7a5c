const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const INITIAL_TIME_ZONE = process.env.TZ;

function setProcessTimeZone(timeZone) {
  if (timeZone === undefined) delete process.env.TZ;
  else process.env.TZ = timeZone;
}

/**
 * Lets a test change the time zone. A test's `process.env` is a copy, so only code outside the
 * sandbox can make Node reload the zone.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done' && process.env.TZ !== INITIAL_TIME_ZONE) {
      setProcessTimeZone(INITIAL_TIME_ZONE);
    }
  }
};
