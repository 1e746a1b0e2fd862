import { useNodpost } from "./contexts"
import { useObserved } from "./useObserved"

export interface Typed {
  value: string
  read: () => string
  write: (text: string) => void
}

/** A field whose text outlasts its screen and a restart. `name` is `<form>.<field>`. */
export function useTyped(name: string, initial = ""): Typed {
  const { forms } = useNodpost().state
  const read = (): string => forms.fields.get(name) ?? initial
  return { value: useObserved(read), read, write: (text) => forms.write(name, text) }
}
