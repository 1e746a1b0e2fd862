import { fireEvent, screen } from "@testing-library/react-native"
import { turnApp } from "../../test/app/appState"
import { goTo, openApp, pass, settle, shows, tap } from "../../test/app/screens"
import { aPlanItem, aTask, NOW, someStats } from "../../test/support/rows"

const textsLike = (pattern: RegExp) =>
  screen.getAllByText(pattern).map(({ children }) => children.join(""))

describe("Today", () => {
  test("keeps a ticked task in its place until the owner has left", async () => {
    await openApp(({ server }) =>
      server.put(
        "tasks",
        aTask({ title: "Task one" }),
        aTask({ id: "urgent", kind: "seeFailure", title: "Task failed" }),
      ),
    )
    await tap("Task failed", "checkbox")
    expect(textsLike(/^Task/)).toEqual(["Task failed", "Task one"])
    await goTo("Plan")
    await goTo("Today")
    expect(textsLike(/^Task/)).toEqual(["Task one", "Task failed"])
  })

  test("has the feed below many tasks, though the list never reports its end", async () => {
    const tasks = Array.from({ length: 30 }, (_, index) => aTask({ id: `task-${index}` }))
    await openApp(({ server }) => server.put("tasks", ...tasks))
    expect(shows("Agent did")).toBe(true)
  })

  test("shows a task of the project's new day, and a lone project's name once", async () => {
    setTimeZone("America/New_York")
    jest.setSystemTime(new Date("2027-01-06T19:55-05:00"))
    await openApp()
    expect(shows("Review the dough post")).toBe(true)
    expect(screen.getAllByText(/Bakery Lindner/)).toHaveLength(1)
  })

  test.each([
    ["at midnight", () => pass(65_000)],
    [
      "on resume",
      () =>
        settle(() => [jest.setSystemTime(new Date("2027-01-08T07:00+01:00")), turnApp("active")]),
    ],
  ])("turns over %s: done tasks leave and undone ones stay", async (_name, turnTheDay) => {
    jest.setSystemTime(new Date("2027-01-07T23:59+01:00"))
    await openApp(({ server }) =>
      server.put(
        "tasks",
        aTask({ title: "Task left over" }),
        aTask({ id: "ticked", title: "Task ticked" }),
        aTask({ id: "friday", title: "Task for Friday", dueDate: "2027-01-08" }),
      ),
    )
    await tap("Task ticked", "checkbox")
    expect(textsLike(/^Task/)).toEqual(["Task left over", "Task ticked"])
    await turnTheDay()
    expect(textsLike(/^Task/)).toEqual(["Task left over", "Task for Friday"])
    expect(shows("Friday, 8 January · 10 minutes")).toBe(true)
  })
})

describe("Plan", () => {
  const daysAndTimes = () => textsLike(/ · \d+\.? \p{L}+$|^\d\d:\d\d$/u)

  async function openPlan(now: string, ...times: string[]) {
    jest.setSystemTime(new Date(now))
    const items = times.map((time, id) =>
      aPlanItem({ id: `item${id}`, at: new Date(time).toISOString() }),
    )
    const phone = await openApp(({ server }) => server.put("planItems", ...items))
    await goTo("Plan")
    return phone
  }

  test("starts on a Sunday in both languages", async () => {
    const { state } = await openPlan("2027-01-10T12:00Z")
    const ends = () => [0, 1, 6, 7].map((place) => daysAndTimes()[place])
    expect(ends()).toEqual([
      "Today · 10 January",
      "Monday · 11 January",
      "Saturday · 16 January",
      undefined,
    ])
    await settle(() => state.language.choose("de"))
    expect(ends()).toEqual([
      "Heute · 10. Januar",
      "Montag · 11. Januar",
      "Samstag · 16. Januar",
      undefined,
    ])
    expect(screen.getAllByText("Nichts geplant")).toHaveLength(7)
  })

  test("calls no day free that it has not loaded", async () => {
    const phone = await openPlan("2027-01-10T12:00Z")
    await settle(() => phone.setNetwork(false))
    await settle(() => [jest.setSystemTime(new Date("2027-01-12T12:00Z")), turnApp("active")])
    expect(screen.getAllByText("Nothing planned")).toHaveLength(5)
    expect(screen.getAllByText("Not loaded yet")).toHaveLength(2)
  })

  test("has seven whole days when the clocks go forward", async () => {
    await openPlan(
      "2027-03-27T23:30+01:00",
      "2027-03-28T23:59+02:00",
      "2027-03-29T00:00+02:00",
      "2027-04-03T00:00+02:00",
    )
    expect(daysAndTimes()).toEqual([
      "Today · 27 March",
      "Sunday · 28 March",
      "23:59",
      "Monday · 29 March",
      "00:00",
      "Tuesday · 30 March",
      "Wednesday · 31 March",
      "Thursday · 1 April",
      "Friday · 2 April",
    ])
  })

  test("has seven whole days when the clocks go back", async () => {
    await openPlan(
      "2027-10-31T00:30+02:00",
      "2027-10-30T23:59+02:00",
      "2027-10-31T23:30+01:00",
      "2027-11-06T23:59+01:00",
    )
    expect(daysAndTimes()).toEqual([
      "Today · 31 October",
      "23:30",
      "Monday · 1 November",
      "Tuesday · 2 November",
      "Wednesday · 3 November",
      "Thursday · 4 November",
      "Friday · 5 November",
      "Saturday · 6 November",
      "23:59",
    ])
  })

  test("follows the device in New York, not the project in Berlin", async () => {
    setTimeZone("America/New_York")
    await openPlan(
      "2027-08-04T00:00Z",
      "2027-08-04T05:00+02:00",
      "2027-08-10T05:59+02:00",
      "2027-08-10T06:00+02:00",
    )
    expect(daysAndTimes()).toEqual([
      "Today · 3 August",
      "23:00",
      "Wednesday · 4 August",
      "Thursday · 5 August",
      "Friday · 6 August",
      "Saturday · 7 August",
      "Sunday · 8 August",
      "Monday · 9 August",
      "23:59",
    ])
  })

  test("shows a draft's live status, and loses a dropped one", async () => {
    const { server } = await openPlan("2027-01-07T08:00Z", "2027-01-07T10:00Z")
    await settle(() => server.put("planItems", { id: "item0", draftStatus: "approved" }))
    expect(shows("Approved")).toBe(true)
    await settle(() => server.put("planItems", { id: "item0", draftStatus: "dropped" }))
    expect(screen.getAllByText("Nothing planned")).toHaveLength(7)
  })
})

test("the chart tells each day to a screen reader, and the touched one to the eye", async () => {
  const visitorsDaily = [{ date: "2027-01-07", count: 1200 }]
  await openApp(({ server }) =>
    server.put("stats", someStats({ visitorsDaily, firstVisitAt: NOW })),
  )
  await tap(/Last 7 days/)
  const chart = screen.getByLabelText(/^Visitors by day: Friday, 1 January: 0;.*7 January: 1,200$/)
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 350 } } })
  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 60 } })
  expect(shows("Saturday, 2 January: 0 visitors")).toBe(true)
})
