export const accounts = {
  notYou: "If you didn't ask for this, you can ignore this e-mail.",
  codeSubject: (code: string) => `${code} is your Nodpost code`,
  code: (code: string) => `Your code for Nodpost is: ${code}`,
  codeValidity: (minutes: number) =>
    `It lasts ${minutes} minutes and works once. Don't share it with anyone.`,
  noAccountSubject: "You have no Nodpost account yet",
  noAccount: "You tried to sign in to Nodpost, but there is no account for this address.",
  noAccountHint: (link: string) =>
    `Try another address, or create your account on the web:\n${link}`,
  signUpClosedSubject: "Nodpost sign-up isn't open to your address yet",
  signUpClosed: "You can't create a Nodpost account with this address at the moment.",
  signUpClosedHint: (link: string) => `Ask the operator to admit it, then try again:\n${link}`,
}
