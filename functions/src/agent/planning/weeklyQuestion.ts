import { WEEK } from "@domain/figures"
import type { PlanItem } from "@domain/planItem"
import type { Task } from "@domain/task"
import { dayIn, shiftDay } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { addTask } from "@functions/feed/tasks"
import { stableId } from "@functions/platform/hashing"
import type { Store } from "@functions/platform/store/store"
import { TEXTS, translate } from "@functions/platform/texts"
import { type Occasion, occasionsWithin } from "../calendar/occasions"
import { hasNoteOn, isClosedOn } from "../notes/closures"
import type { AgentRun } from "../run/AgentRun"
import type { Knowledge } from "../writing/knowledge"
import { lacksDraft } from "./readPlan"
import { DRAFTED_DAYS } from "./slots"

const FIRST_AFTER_DAYS = 3
const LAPSES_AFTER_DAYS = 3
/** The question waits this long for a day without a post. */
const LONGEST_WAIT_DAYS = 2
/** How far ahead a holiday is asked about: none falls between two questions, and customers hear in time. */
const HOLIDAY_DAYS = { from: 3, span: 9 }

interface WeeklyQuestion extends Pick<Task, "targetId"> {
  title: Translations
  question: Translations
}

function holidayQuestion({ name, day }: Occasion): Translations {
  return translate((t, language) => t.planning.ask.holiday(name, spokenDay(day, language)))
}

function holidayToAskAbout(
  { memory, today }: AgentRun,
  { notes, occasions }: Knowledge,
): Occasion | undefined {
  const { holidayAskedAbout = "" } = memory
  return occasionsWithin(occasions, shiftDay(today, HOLIDAY_DAYS.from), HOLIDAY_DAYS.span).find(
    ({ day, isDayOff }) => isDayOff && day > holidayAskedAbout && !hasNoteOn(notes, day),
  )
}

function chooseQuestion(
  { memory, today }: AgentRun,
  items: PlanItem[],
  holiday?: Occasion,
): WeeklyQuestion {
  if (holiday) {
    return {
      title: translate((t) => t.planning.ask.holidayTask(holiday.name)),
      question: holidayQuestion(holiday),
    }
  }

  const story = items.findLast(
    (item) => lacksDraft(item) && item.date >= shiftDay(today, DRAFTED_DAYS),
  )
  if (memory.asksForPhotoNext && story) {
    return {
      title: translate((t) => t.planning.ask.photoTask),
      question: translate((t) => t.planning.ask.photo(story.title)),
      targetId: story.id,
    }
  }
  return {
    title: translate((t) => t.planning.ask.newsTask),
    question: translate((t) => t.planning.ask.news),
  }
}

/** Removes the project's open questions that were asked by that day, and counts the others. */
export async function lapseQuestions(
  store: Store,
  uid: string,
  projectId: string,
  askedBy?: string,
): Promise<number> {
  const open = await store.find(uid, "tasks", {
    filters: [
      ["projectId", "==", projectId],
      ["kind", "==", "answerQuestion"],
      ["done", "==", false],
    ],
  })
  const ignored = open.filter(({ dueDate }) => dueDate <= (askedBy ?? dueDate))
  await Promise.all(ignored.map(({ id }) => store.doc(uid, "tasks", id).delete()))
  return open.length - ignored.length
}

/** A closure with no last day stops the plan until the owner ends it, so it takes the question's place. */
async function remindOfEndlessClosure(run: AgentRun, { notes }: Knowledge): Promise<void> {
  const { runtime, uid, project, today } = run
  if (
    !isClosedOn(
      notes.filter(({ until }) => !until),
      today,
    )
  )
    return
  await run.commit((batch) => {
    run.updateMemory(batch, { nextQuestionOn: shiftDay(today, WEEK) })
    addTask(batch, runtime, uid, {
      kind: "lookOverPlan",
      subjectId: project.id,
      project,
      title: translate((t) => t.planning.stillClosed),
      targetType: "plan",
    })
  })
}

/** A "no" to "Are you open on …?" names no day. This sentence does, if that holiday is now noted as closed. */
export function closedHolidayStatement(
  { project, notes, occasions }: Knowledge,
  task?: Task,
): string | undefined {
  const holiday = occasions.find(
    (occasion) =>
      isClosedOn(notes, occasion.day) && holidayQuestion(occasion).en === task?.question?.en,
  )
  const { language } = project
  return (
    holiday &&
    TEXTS[language].planning.closedOn(`${spokenDay(holiday.day, language)} (${holiday.name})`)
  )
}

/** Once a week, asks the owner one thing that the agent can't know. */
export async function askWeeklyQuestion(
  run: AgentRun,
  knowledge: Knowledge,
  items: PlanItem[],
): Promise<void> {
  const { runtime, uid, project, memory, today } = run
  const open = await lapseQuestions(
    runtime.store,
    uid,
    project.id,
    shiftDay(today, -LAPSES_AFTER_DAYS),
  )
  const dueOn =
    memory.nextQuestionOn ?? shiftDay(dayIn(project.createdAt, project.timeZone), FIRST_AFTER_DAYS)
  if (open > 0 || dueOn > today) return
  if (isClosedOn(knowledge.notes, today)) return remindOfEndlessClosure(run, knowledge)

  const isBusy = memory.articleDays.includes(today) || items.some(({ date }) => date === today)
  if (isBusy && today < shiftDay(dueOn, LONGEST_WAIT_DAYS)) return

  const social = items.filter((item) => run.audienceOf(item) === "social")
  const holiday = holidayToAskAbout(run, knowledge)
  const question = chooseQuestion(run, social, holiday)
  await run.commit((batch) => {
    run.updateMemory(batch, {
      nextQuestionOn: shiftDay(today, WEEK),
      asksForPhotoNext: !question.targetId,
      holidayAskedAbout: holiday?.day ?? memory.holidayAskedAbout,
    })
    addTask(batch, runtime, uid, {
      ...question,
      kind: "answerQuestion",
      subjectId: stableId(project.id, today),
      project,
      targetType: "plan",
    })
  })
}
