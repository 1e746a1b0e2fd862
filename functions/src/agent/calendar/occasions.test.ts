import { occasionsFrom } from "./occasions"

test.each([
  ["GB", "en", "2027-03-07", "Mother’s Day", false],
  ["DE", "de", "2027-05-09", "Muttertag", false],
  ["GB", "en", "2027-02-14", "Valentine’s Day", false],
  ["DE", "de", "2027-11-21", "Totensonntag", true],
  ["AT", "de", "2027-03-26", "Karfreitag", true],
  ["AT", "de", "2027-03-27", "Karsamstag", true],
  ["AT", "de", "2027-11-02", "Allerseelen", true],
  ["GB", "en", "2027-11-14", "Remembrance Sunday", true],
])("in %s and %s, %s is %s, and mourned: %s", async (country, language, day, name, isMourning) => {
  const occasions = await occasionsFrom({ country, language }, "2027-01-01")
  expect(occasions.filter((occasion) => occasion.day === day)).toMatchObject([{ name, isMourning }])
})
