const randomBytes = (count: number): number[] => [...crypto.getRandomValues(new Uint8Array(count))]

/** `crypto.randomUUID` is missing where the site is served over plain http, as on a local network. */
export function randomGuid(): string {
  const hex = (count: number): string =>
    randomBytes(count)
      .map((byte) => byte.toString(16).padStart(2, "0"))
      .join("")
  return [4, 2, 2, 2, 6].map(hex).join("-")
}

export function randomSigningSecret(): string {
  return `whsec_${btoa(String.fromCharCode(...randomBytes(24)))}`
}
