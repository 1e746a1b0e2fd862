import { LOOPBACK } from "@dev/addresses"
import { findProgram } from "@dev/stack/prerequisites"

const NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** For Playwright: the Chromium that is installed, with a fake microphone and no way out. */
export function chromiumOptions(): { executablePath: string; args: string[] } {
  const executablePath = process.env.CHROMIUM ?? NAMES.map(findProgram).find(Boolean)
  if (!executablePath) throw new Error("Chromium is missing: put it on PATH, or set CHROMIUM")
  return {
    executablePath,
    args: [
      "--disable-quic",
      "--disable-sync",
      "--use-fake-device-for-media-stream",
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
    ],
  }
}
