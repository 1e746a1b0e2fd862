import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { CreditedPost } from "@domain/stats"
import { Caption, Text, Touchable } from "@/components"
import { useToday } from "@/hooks/useClock"
import { formatDay, formatNumber } from "@/i18n/format"
import { $fill, $listRow } from "@/theme"

export function PostRow({ post, count }: { post: CreditedPost; count: number }): ReactNode {
  const navigation = useNavigation()
  const today = useToday()
  return (
    <Touchable onPress={() => navigation.navigate("Draft", { draftId: post.id })} style={$listRow}>
      <View style={$fill}>
        <Text>{post.title}</Text>
        <Caption parts={[post.channel, formatDay(post.at, today, "date")]} />
      </View>
      <Text>{formatNumber(count)}</Text>
    </Touchable>
  )
}
