const config = require("./metro.base.config")(__dirname)

const UNUSED_ZOD_LOCALE = /[\\/]zod[\\/]v4[\\/]locales[\\/](?!(en|index)\.)/

// babel.config.js has these load on first use. Only Fast Refresh, which reads every export, uses them.
if (process.env.NODE_ENV === "production") {
  config.serializer.processModuleFilter = ({ path }) => !UNUSED_ZOD_LOCALE.test(path)
}

module.exports = config
