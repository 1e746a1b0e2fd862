/** Templates may hold {subject}, {Subject}, {business} and {fact}. They fit any trade and claim nothing. */
export type Angle = [title: string, reason: string, text: string]

export interface Posts {
  /** For a topic that names something the business offers. */
  onSubject: Angle[]
  /** Topics that suit every business. */
  evergreen: Record<string, Angle[]>
  /** For communities. */
  advice: Angle[]
}

export interface Phrasebook {
  posts: Posts
  audience: (people?: string, place?: string) => string
  tone: string
  hashtag: string
  adviceIntros: string[]
  signOffs: string[]
  /** For a title on which the facts say nothing. */
  invitations: string[]
  news: string
  replies: Record<"answer" | "willAsk" | "apology" | "suggestion", string[]>
  replyReasons: Record<keyof Phrasebook["replies"] | "none", string>
  friendly: { openers: string[]; closers: string[] }
  formal: { swaps: [RegExp, string][]; tooCasual: RegExp; closers: string[] }
  questions: string[]
}
