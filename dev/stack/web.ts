import path from "node:path"
import express from "express"
import { listen } from "../standIns/listen"
import { startChild } from "./child"
import { ROOT } from "./folders"

const EXPO = path.join(ROOT, "node_modules/.bin/expo")

/** These keep Expo from calling out. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
}

/** An operator's pages, so that the links to them show. */
const WEB_ENVIRONMENT = {
  ...EXPO_ENVIRONMENT,
  EXPO_PUBLIC_PRIVACY_URL: "https://nodpost.example/privacy",
  EXPO_PUBLIC_IMPRINT_URL: "https://nodpost.example/imprint",
  EXPO_PUBLIC_APP_STORE_URL: "https://nodpost.example/iphone",
  EXPO_PUBLIC_PLAY_STORE_URL: "https://nodpost.example/android",
}

export interface WebEntry {
  folder: string
  port: number
  lanHost?: string
}

/** Metro, which bundles on request and reloads after every edit. */
export function serveLive({ folder, port, lanHost }: WebEntry): Promise<void> {
  return startChild(EXPO, ["start", "--port", String(port), lanHost ? "--lan" : "--localhost"], {
    cwd: path.join(ROOT, folder),
    env: {
      ...WEB_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      // Metro listens on "localhost", which must be the address that the runner prints.
      NODE_OPTIONS: "--dns-result-order=ipv4first",
    },
    readyOn: /Waiting on http/,
    show: /error|failed|unable/i,
  })
}

/** A production-mode build, which is what the journeys and the benchmark drive. */
export async function serveBuilt({ folder, port }: WebEntry): Promise<void> {
  const cwd = path.join(ROOT, folder)
  await startChild(EXPO, ["export", "--platform", "web"], { cwd, env: WEB_ENVIRONMENT })
  await listen(express().use(express.static(path.join(cwd, "dist"))), { port })
}
