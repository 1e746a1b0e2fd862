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
