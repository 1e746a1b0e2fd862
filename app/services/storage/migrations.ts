/** Turns a saved value into the next format. `name` is a store's, or a list's such as `waiting:all`. */
export type StorageMigration = (name: string, data: unknown) => unknown

/**
 * In order: the first leads from format 1 to format 2. A change that older saved data doesn't fit
 * needs one. A new field with a default doesn't.
 */
export const STORAGE_MIGRATIONS: StorageMigration[] = []
