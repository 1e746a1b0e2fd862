import type { Texts } from "../en"

export const replies: Texts["replies"] = {
  title: (author) => `Antwort an ${author}`,
  drafted: (author) => `Antwort an ${author} entworfen`,
  failed: (author, channel) =>
    `${author} hat dich auf ${channel} erwähnt, aber mir ist keine Antwort gelungen. Schau bitte selbst nach.`,
}
