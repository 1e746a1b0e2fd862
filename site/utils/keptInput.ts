import { autorun, observable, runInAction } from "mobx"

const STORAGE_KEY = "nodpost.keptInput"

/**
 * What the owner has typed and not saved yet, by form. It outlasts a change of page and a reload,
 * and ends with the browser's tab or the session.
 */
export const keptInput = observable.map<string, unknown>(
  JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? "[]"),
  { deep: false },
)

autorun(() => sessionStorage.setItem(STORAGE_KEY, JSON.stringify(keptInput)))

/** Forgets the forms whose names begin like this. */
export function discardKeptInput(prefix: string): void {
  runInAction(() => keptInput.replace([...keptInput].filter(([key]) => !key.startsWith(prefix))))
}
