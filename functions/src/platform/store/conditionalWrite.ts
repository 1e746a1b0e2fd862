import { GrpcStatus } from "firebase-admin/firestore"

const LOST: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
]

/**
 * Whether a conditional write (`create`, `update`, `lastUpdateTime`) went through. Under contention
 * this finds the one winner much sooner than transactions, which wait on each other's locks.
 */
export async function tryConditionalWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write
    return true
  } catch (error) {
    if (LOST.includes((error as { code?: unknown }).code)) return false
    throw error
  }
}

const MOST_ATTEMPTS = 25

/** Repeats a read and its conditional write for as long as the attempt returns false. */
export async function retryOnConflict<Result>(
  attempt: (isFirst: boolean) => Promise<Result | false>,
): Promise<Result> {
  for (let count = 0; count < MOST_ATTEMPTS; count++) {
    const result = await attempt(count === 0)
    if (result !== false) return result
  }
  throw new Error(`A write's condition failed ${MOST_ATTEMPTS} times in a row`)
}
