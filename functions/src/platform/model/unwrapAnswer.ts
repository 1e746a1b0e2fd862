/** Some chat templates open the tag themselves, so only its end is certain to be there. */
const END_OF_REASONING = /[<[◁]\/[\w:]{1,20}[>\]▷]|<\|(?:message|end_of_\w{1,20})\|>/
/** A model that runs out never closes its tag, and an object in its thoughts is no answer. */
const OPEN_TAG = /[<[◁]\|?\w/

/** The JSON object in an answer, without the reasoning, code fence or small talk around it. */
export function unwrapAnswer(answer: string): string {
  const opensWithJson = /^(?:```\w*\s*)?\{\s*"/.test(answer.trimStart())
  const said = opensWithJson ? answer : (answer.split(END_OF_REASONING).at(-1) ?? "")
  const start = said.indexOf("{")
  return start < 0 || OPEN_TAG.test(said.slice(0, start))
    ? ""
    : said.slice(start, said.lastIndexOf("}") + 1)
}

/** Whether an answer begins with the model's thoughts. */
export function opensWithReasoning(answer: string): boolean {
  const [lead = ""] = answer.split("{", 1)
  return OPEN_TAG.test(lead) || END_OF_REASONING.test(lead)
}
