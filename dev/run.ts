import { networkInterfaces } from "node:os"
import { parseArgs } from "node:util"
import { addressesAt, LOOPBACK, TEMPORARY_STACK_PORT } from "./addresses"
import { runMain } from "./stack/child"
import { DATA } from "./stack/folders"
import { SetUpProblem } from "./stack/prerequisites"
import { startStack } from "./stack/startStack"
import { serveBuilt, serveLive } from "./stack/web"
import { listen } from "./standIns/listen"
import type { ReceivedMail } from "./standIns/mailbox"
import { codeIn, TEST_LOGIN } from "./testLogin"

function findLanHost(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === "IPv4" && !each.internal)
  if (!found) throw new SetUpProblem("This computer is on no local network.")
  return found.address
}

function printMail(mail: ReceivedMail): void {
  const code = codeIn(mail)
  console.log(code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`)
}

async function run(): Promise<void> {
  const { values } = parseArgs({
    options: {
      lan: { type: "boolean" },
      built: { type: "boolean" },
      fresh: { type: "boolean" },
      temporary: { type: "boolean" },
    },
  })
  const lanHost = values.lan ? findLanHost() : undefined
  console.log("Starting Nodpost. This takes about half a minute.")
  await startStack({
    serve: values.built ? serveBuilt : serveLive,
    keep: values.temporary ? undefined : { folder: DATA, fresh: values.fresh },
    lanHost,
    onMail: printMail,
  })
  if (values.temporary) {
    await listen((_request, response) => response.end(), { port: TEMPORARY_STACK_PORT })
  }

  const { app, site, desk, ownServer } = addressesAt(lanHost ?? LOOPBACK)
  console.log(`
  App          ${app}
  Set-up site  ${site}
  Dev desk     ${desk}
  Own server   ${ownServer}

  Sign in as ${TEST_LOGIN.email}. The code is printed here.
  On the own server, the password is ${TEST_LOGIN.password}.
  ${values.temporary ? "Nothing is kept." : "Your data is kept. npm run dev -- --fresh starts over."}

Nodpost is running${lanHost ? ", open to everyone on this network" : ""}. Ctrl-C stops it.`)
}

runMain(run)
