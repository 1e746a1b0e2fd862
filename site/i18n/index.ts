import "@/i18n"
import i18next from "i18next"
import { de } from "./de"
import { en } from "./en"

declare module "@/i18n" {
  interface Namespaces {
    site: typeof en
  }
}

i18next.addResourceBundle("de", "site", de).addResourceBundle("en", "site", en)
