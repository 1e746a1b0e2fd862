import type { Draft, DraftFailure, SourcePost } from "@domain/draft"
import type { Translations } from "@domain/values"

const REASONS = {
  stopped: () => ({ de: "Von dir gestoppt", en: "Stopped by you" }),
  unconfirmed: (channel) => ({
    de: `Wir konnten nicht bestätigen, dass der Beitrag erschienen ist. Sieh auf ${channel} nach, bevor du ihn noch einmal sendest.`,
    en: `We could not confirm that the post went out. Check ${channel} before you send it again.`,
  }),
  tooLate: (channel) => ({
    de: `Der Beitrag konnte einen ganzen Tag lang nicht an ${channel} gesendet werden und ist vielleicht nicht mehr aktuell.`,
    en: `The post could not be sent to ${channel} for a whole day, and may be out of date by now.`,
  }),
  token: (channel) => ({
    de: `${channel} akzeptiert die Zugangsdaten nicht mehr. Verbinde den Kanal im Web neu.`,
    en: `${channel} no longer accepts the credentials. Reconnect the channel on the web.`,
  }),
  rejected: (channel) => ({
    de: `${channel} hat den Beitrag abgelehnt.`,
    en: `${channel} rejected the post.`,
  }),
  blocked: (channel) => ({
    de: `Die Adresse von ${channel} ist keine öffentliche https-Adresse mehr. Verbinde den Kanal im Web neu.`,
    en: `The address of ${channel} is no longer a public https address. Reconnect the channel on the web.`,
  }),
  channelRemoved: (channel) => ({
    de: `Der Kanal ${channel} wurde entfernt, bevor der Beitrag erschienen ist.`,
    en: `The channel ${channel} was removed before the post went out.`,
  }),
  accountChanged: (channel) => ({
    de: `${channel} ist inzwischen mit einem anderen Konto verbunden. Dafür gilt deine Freigabe nicht.`,
    en: `${channel} is now connected to another account, which your approval doesn't cover.`,
  }),
  pictureChanged: () => ({
    de: "Ein Bild auf deiner Website hat sich seit dem Entwurf geändert.",
    en: "A picture on your website has changed since the draft was made.",
  }),
  pictureGone: () => ({
    de: "Ein Bild lässt sich nicht mehr von deiner Website laden.",
    en: "A picture can no longer be loaded from your website.",
  }),
  sourceChanged: () => ({
    de: "Der Beitrag, auf den du antwortest, wurde inzwischen bearbeitet. Lies ihn noch einmal.",
    en: "The post that you are replying to has been edited. Read it again.",
  }),
  sourceGone: () => ({
    de: "Den Beitrag, auf den du antwortest, gibt es nicht mehr.",
    en: "The post that you are replying to is gone.",
  }),
  crashed: () => ({
    de: "Bei Nodpost ist mehrmals ein Fehler aufgetreten. Der Beitrag wurde nicht gesendet.",
    en: "Nodpost ran into an error several times. The post was not sent.",
  }),
} satisfies Record<string, (channel: string) => Translations>

export type FailureReason = keyof typeof REASONS

export interface Failure {
  reason: FailureReason
  /** The channel's own explanation. */
  words?: string
  url?: string
  /** The post replied to as it reads now, for the owner and for "Draft again". */
  sourcePost?: SourcePost
}

export function describeFailure({ channel }: Draft, { reason, words, url }: Failure): DraftFailure {
  const { de, en } = REASONS[reason](channel)
  const translations = words
    ? { de: `${de} Die Begründung: „${words}“`, en: `${en} It says: “${words}”` }
    : { de, en }
  return { reason, translations, url }
}
