const MARKERS = /\[[^[\]]*\]|[♪♫]/g
const NOISES = /\([^()]*\)|\*[^*]*\*/g

/** Whisper learned from subtitled films, and hears their credits in silence. */
const CREDITS = [
  /^untertitel(ung)?( der amara| des | im auftrag | von |:| aufgrund )/i,
  /^(subtitles|captions|captioning|transcription|transcribed) (provided )?by /i,
  /^(copyright |© ?)?(ard|br|mdr|ndr|swr|wdr|zdf),? \d{4}\W*$/i,
  /^(thanks|thank you)( so much)? for watching\W*$/i,
  /^(danke|vielen dank) f(ü|ue)r'?s zuschauen\W*$/i,
  /^you\W*$/i,
]

/** What was really said, by a transcript: nothing, where it only describes silence or noise. */
export function cleanTranscript(transcript: string): string {
  const text = transcript.replace(MARKERS, " ").replace(/\s+/g, " ").trim()
  const hasWords = /[\p{L}\p{N}]/u.test(text.replace(NOISES, ""))
  return hasWords && !CREDITS.some((credit) => credit.test(text)) ? text : ""
}
