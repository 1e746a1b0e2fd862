import * as logger from "firebase-functions/logger"
import { Settings } from "../settings"
import { modelSlotCount, ModelSlots } from "./modelSlots"

jest.mock("firebase-functions/logger")

test.each([
  [undefined, 2, false],
  [" 6 ", 6, false],
  ["0", 2, true],
  ["four", 2, true],
])("UNATTENDED_MODEL_CALLS=%j gives %i slots", (typed, slots, isLogged) => {
  jest.mocked(logger.error).mockClear()
  expect(modelSlotCount(new Settings(() => typed, []))).toBe(slots)
  expect(logger.error).toHaveBeenCalledTimes(isLogged ? 1 : 0)
})

test("a job that has stopped waiting takes no slot", async () => {
  const slots = new ModelSlots(1)
  const acquire = () => slots.acquire({ awaited: false, waitMs: 0 })
  expect([await acquire(), await acquire()]).toEqual([true, false])
  slots.release()
  expect([await acquire(), await acquire()]).toEqual([true, false])
})
