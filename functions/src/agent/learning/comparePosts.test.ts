import { nextTopics } from "../planning/topics"
import { shiftTime, weighTopics } from "./comparePosts"

const TOPICS = [..."abcdef"]
const rhythm = { channelId: "social", weekdays: [1], time: "09:00" }
const results = (time, ...points) =>
  points.map((points, index) => ({ channelId: "social", topic: TOPICS[index], time, points }))

test("a like more or less changes nothing", () => {
  expect(weighTopics(results("09:00", 1, 0, 0, 0, 0, 0), TOPICS)).toEqual([])
  expect(weighTopics(results("09:00", 24, 20, 21, 19, 20, 17), TOPICS)).toEqual([])
  expect(
    shiftTime([...results("09:00", 10, 10), ...results("17:30", 11, 12)], rhythm),
  ).toBeUndefined()
})

test("the best topic then comes up more often and the worst less, but none twice in a row", () => {
  const planned = nextTopics(
    60,
    TOPICS,
    [],
    weighTopics(results("09:00", 8, 30, 8, 0, 8, 8), TOPICS),
  )
  const count = (topic) => planned.filter((one) => one === topic).length
  expect(count("b")).toBeGreaterThan(count("a") * 1.4)
  expect(count("d")).toBeLessThan(count("a") * 0.7)
  expect(planned.join("")).not.toMatch(/(.)\1/)
})

test("with one time to go by, another is tried, and given up if it does worse", () => {
  const mornings = results("09:01", 9, 11)
  const trying = { ...rhythm, time: "17:30" }
  expect(shiftTime(mornings, rhythm)).toEqual({ time: "17:30", isTrial: true })
  expect(shiftTime([...mornings, ...results("17:31", 1)], trying)).toBeUndefined()
  expect(shiftTime([...mornings, ...results("17:31", 1, 2)], trying)).toEqual({
    time: "09:00",
    isTrial: false,
  })
})

test("no time is tried where nothing can be measured", () => {
  expect(shiftTime(results("09:00", 0, 0, 0), rhythm)).toBeUndefined()
})
