import type { PlanItem } from "@domain/planItem"
import type { Task } from "@domain/task"
import { dayIn, shiftDay } from "@domain/utils/days"
import type { Translations } from "@domain/values"
import { spokenDay } from "@functions/drafts/text/dayNames"
import { addTask } from "@functions/feed/tasks"
import { stableId } from "@functions/platform/hashing"
import type { Store } from "@functions/platform/store/store"
import { translate } from "@functions/platform/texts"
import { occasionsWithin } from "../calendar/occasions"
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

function chooseQuestion(
  { notes, occasions }: Knowledge,
  items: PlanItem[],
  today: string,
  mayAskForPhoto: boolean,
): WeeklyQuestion {
  const holiday = occasionsWithin(
    occasions,
    shiftDay(today, HOLIDAY_DAYS.from),
    HOLIDAY_DAYS.span,
  ).find(({ day, isDayOff }) => isDayOff && !hasNoteOn(notes, day))
  if (holiday) {
    return {
      title: translate((t) => t.planning.ask.holidayTask(holiday.name)),
      question: translate((t, language) =>
        t.planning.ask.holiday(holiday.name, spokenDay(holiday.day, language)),
      ),
    }
  }

  const story = items.findLast(
    (item) => lacksDraft(item) && item.date >= shiftDay(today, DRAFTED_DAYS),
  )
  if (mayAskForPhoto && story) {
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
  if (open > 0 || dueOn > today || isClosedOn(knowledge.notes, today)) return

  const isBusy = memory.articleDays.includes(today) || items.some(({ date }) => date === today)
  if (isBusy && today < shiftDay(dueOn, LONGEST_WAIT_DAYS)) return

  const social = items.filter((item) => run.audienceOf(item) === "social")
  const question = chooseQuestion(knowledge, social, today, memory.asksForPhotoNext)
  await run.commit((batch) => {
    run.updateMemory(batch, {
      nextQuestionOn: shiftDay(today, 7),
      asksForPhotoNext: !question.targetId,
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
