import { agentReportSchema } from "@domain/strategy"
import { agentStatus, isWorking } from "./agentStatus"

const report = (fields: object) => ({ agent: agentReportSchema.parse(fields) })
const fresh = { active: true, channelIds: ["instagram"], ...report({}) }
const strategy = { audience: "", tone: "", topics: [], facts: [], hashtags: [], rhythms: [] }
const problem = { de: "Das Modell antwortet nicht.", en: "The model does not answer." }

test.each([
  ["just set up", {}, "writingStrategy", true],
  ["just set up, with a website", { website: "https://salon.example/" }, "readingWebsite", true],
  ["being written for", report({ step: "writingDrafts" }), "writingDrafts", true],
  ["paused in mid-work", { active: false, ...report({ step: "writingDrafts" }) }, "paused", false],
  ["without a channel", { channelIds: [] }, "needsChannel", false],
  ["with the model down", report({ step: "delayed", problem }), "delayed", false],
  ["with the model tried again", report({ step: "writingDrafts", problem }), "delayed", false],
  ["with its work done", { strategy }, "idle", false],
])("a project %s", (_case, fields, status, draftsAreComing) => {
  expect(agentStatus({ ...fresh, ...fields })).toBe(status)
  expect(isWorking(agentStatus({ ...fresh, ...fields }))).toBe(draftsAreComing)
})
