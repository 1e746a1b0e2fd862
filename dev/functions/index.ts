import { functions } from "./devFunctions"

module.exports = functions
