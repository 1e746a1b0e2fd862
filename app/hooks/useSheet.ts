import { useNavigation } from "@react-navigation/native"
import { useEffect, useState } from "react"

/** What a screen's sheet is open for. It closes when the screen is left. */
export function useSheet<About>(): [
  about: About | undefined,
  open: (about: About) => void,
  close: () => void,
] {
  const navigation = useNavigation()
  const [about, setAbout] = useState<About>()
  // A notification can open another draft underneath, which the sheet would seem to be about.
  useEffect(() => navigation.addListener("blur", () => setAbout(undefined)), [navigation])
  return [about, setAbout, () => setAbout(undefined)]
}
