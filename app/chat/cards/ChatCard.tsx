import type { ReactNode } from "react"
import { View } from "react-native"
import type { Card } from "@domain/message"
import { $card } from "@/theme"
import { DraftInChat } from "./DraftInChat"
import { FigureInChat } from "./FigureInChat"
import { TaskInChat } from "./TaskInChat"

const CONTENTS = { draft: DraftInChat, task: TaskInChat, figure: FigureInChat }

/** A card holds only a reference. What it shows is the document as it is now. */
export function ChatCard({ card }: { card: Card }): ReactNode {
  const Content = CONTENTS[card.type]
  return (
    <View role="article" style={$card}>
      <Content card={card} />
    </View>
  )
}
