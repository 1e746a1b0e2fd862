import { cleanTranscript } from "./cleanTranscript"

test.each([
  "",
  " [BLANK_AUDIO]\n",
  "[ Silence ]",
  "(wind blowing)",
  "* Musik *",
  "♪♪",
  " ...",
  " you\n",
  "Untertitel der Amara.org-Community",
  "Untertitel im Auftrag des ZDF für funk, 2017",
  "Untertitelung des ZDF, 2020",
  "Copyright WDR 2021",
  "Vielen Dank fürs Zuschauen!",
  "Subtitles by the Amara.org community",
  "Thanks for watching!",
])("%j is silence", (transcript) => {
  expect(cleanTranscript(transcript)).toBe("")
})

test.each([
  "Danke.",
  "Sag den Kund*innen und Nachbar*innen Bescheid (auch online).",
  "Thanks for watching our shop window, tell people that.",
  "You should post less.",
])("%j is speech", (transcript) => {
  expect(cleanTranscript(transcript)).toBe(transcript)
})

test("speech loses its markers and line breaks", () => {
  expect(cleanTranscript(" What is\n waiting? [BLANK_AUDIO]\n")).toBe("What is waiting?")
})
