/** Some chat templates open the tag themselves, and a model that runs out never closes it. */
const REASONING = /^[\s\S]*<\/think(?:ing)?>|<think(?:ing)?>[\s\S]*$/gi
const OPENS_WITH_JSON = /^\s*(?:```\w*\s*)?\{\s*"/

export function withoutReasoning(text: string): string {
  return text.replace(REASONING, "")
}

/** The JSON object in an answer, without the reasoning, code fence or small talk around it. */
export function unwrapAnswer(answer: string): string {
  const said = OPENS_WITH_JSON.test(answer) ? answer : withoutReasoning(answer)
  return said.slice(said.indexOf("{"), said.lastIndexOf("}") + 1)
}
