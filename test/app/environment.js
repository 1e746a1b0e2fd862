const { testEnvironment } = require("@react-native/jest-preset")

/** Tests get a copy of `process.env`, so only their environment can move `Date` to another zone. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  zoneOfThisComputer = Intl.DateTimeFormat().resolvedOptions().timeZone

  async setup() {
    await super.setup()
    this.global.setTimeZone = (zone) => (process.env.TZ = zone)
  }

  async teardown() {
    process.env.TZ = this.zoneOfThisComputer
    await super.teardown()
  }
}
