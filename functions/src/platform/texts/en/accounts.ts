export const accounts = {
  notYou: "If you didn't ask for this, you can ignore this e-mail.",
  codeSubject: (code: string) => `${code} is your Nodpost code`,
  code: (code: string) => `Your code for Nodpost is: ${code}`,
  codeValidity: (minutes: number) =>
    `It lasts ${minutes} minutes and works once. Don't share it with anyone.`,
  deletionSubject: (code: string) => `${code} deletes your Nodpost account`,
  deletionCode: (code: string) => `This code deletes your Nodpost account: ${code}`,
  deletionEffect:
    "Your projects, drafts, pictures and chats are then erased for good, and approved posts no longer go out. Published posts stay on their channels.",
  deletionNotYou: "If you want to keep your account, don't enter it anywhere.",
  noAccountSubject: "You have no Nodpost account yet",
  noAccount: "You tried to sign in to Nodpost, but there is no account for this address.",
  noAccountHint: (link: string) =>
    `Try another address, or create your account on the web:\n${link}`,
  signUpClosedSubject: "Nodpost sign-up isn't open to your address yet",
  signUpClosed: "You can't create a Nodpost account with this address at the moment.",
  signUpClosedHint: (link: string) => `Ask the operator to admit it, then try again:\n${link}`,
  needsOwner: {
    failed: (n: number) =>
      n === 1 ? "1 post could not be published" : `${n} posts could not be published`,
    unconfirmed: (n: number) =>
      n === 1 ? "1 post may not have gone out" : `${n} posts may not have gone out`,
    refusedChannels: (n: number) =>
      n === 1 ? "1 channel needs reconnecting" : `${n} channels need reconnecting`,
    byHand: (n: number) =>
      n === 1 ? "1 post is due for you to post" : `${n} posts are due for you to post`,
    waiting: (n: number) => (n === 1 ? "1 draft is waiting" : `${n} drafts are waiting`),
  },
  dailySubject: (first: string) => `Nodpost: ${first}`,
  dailyOpenApp: "Open the Nodpost app to see to it.",
  dailyStop: (link: string) => `You get at most one such mail a day. To end it:\n${link}`,
}
