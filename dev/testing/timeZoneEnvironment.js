const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests the global `setTimeZone(name)`. A test cannot set `TZ` itself,
 * because Jest hands it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimeZone;
    }
    await super.teardown();
  }
};
