export const TEST_LOGIN = {
  email: "owner@example.com",
  /** For the own server. */
  password: "rye-and-spokes",
}

export function codeIn(mail: { text: string }): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0]
}
