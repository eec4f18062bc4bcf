const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Adds a global `setTimeZone`. A test's own `process.env` is a copy, so assigning `TZ` there has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      Object.assign(process.env, {TZ: timeZone});
    };
  }

  async teardown() {
    Object.assign(process.env, {TZ: this.initialTimeZone});
    await super.teardown();
  }
};
