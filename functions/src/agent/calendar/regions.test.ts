import { timeZoneSchema } from "@domain/values"
import { guessRegion } from "./regions"

test.each([
  ["Europe/Berlin", { country: "DE" }],
  ["Europe/Vienna", { country: "AT" }],
  ["Europe/Zurich", { country: "CH" }],
  ["Europe/London", { country: "GB" }],
  ["America/New_York", { country: "US" }],
  ["Australia/Perth", { country: "AU", region: "WA" }],
  ["Europe/Kyiv", { country: "UA" }],
  ["Europe/Helsinki", { country: "FI" }],
  ["Africa/Johannesburg", { country: "ZA" }],
  ["Africa/Lagos", { country: "NG" }],
  ["UTC", {}],
])("a project in %s is guessed to be in %j", async (zone, region) => {
  expect(await guessRegion(timeZoneSchema.parse(zone))).toEqual(region)
})
