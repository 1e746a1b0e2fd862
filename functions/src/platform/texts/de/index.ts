import type { Texts } from "../en"
import { accounts } from "./accounts"
import { channels } from "./channels"
import { chat } from "./chat"
import { drafts } from "./drafts"
import { figures } from "./figures"
import { learning } from "./learning"
import { model } from "./model"
import { planning } from "./planning"
import { publishing } from "./publishing"
import { replies } from "./replies"
import { strategy } from "./strategy"
import { writing } from "./writing"

export const de: Texts = {
  accounts,
  channels,
  chat,
  drafts,
  figures,
  learning,
  model,
  planning,
  publishing,
  replies,
  strategy,
  writing,
}
