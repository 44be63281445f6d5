// A test's `process` is a copy, so only its environment can change the zone.
module.exports = Environment =>
  class extends Environment {
    async setup() {
      await super.setup();
      this.global.setTimeZone = zone => {
        process.env.TZ = zone;
      };
      this.global.setTimeZone('America/Los_Angeles');
    }
  };
