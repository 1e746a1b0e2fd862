import type { ViewStyle } from "react-native"
import { colors } from "./colors"
import { radii, sizes } from "./shapes"
import { spacing } from "./spacing"

export const $fill = { flex: 1 } satisfies ViewStyle

export const $shrink = { flexShrink: 1 } satisfies ViewStyle

export const $row: ViewStyle = { flexDirection: "row", alignItems: "center", gap: spacing.sm }

export const $wrappingRow: ViewStyle = { ...$row, flexWrap: "wrap" }

/** Two ends of a line, which stack where long words or large text leave no room. */
export const $spreadRow: ViewStyle = {
  ...$wrappingRow,
  justifyContent: "space-between",
  rowGap: spacing.xs,
}

export const $listRow: ViewStyle = {
  ...$row,
  gap: spacing.md,
  minHeight: sizes.bar,
  paddingVertical: spacing.sm,
  borderBottomWidth: 1,
  borderBottomColor: colors.line,
}

export const $stack: ViewStyle = { gap: spacing.sm }

export const $form: ViewStyle = { gap: spacing.lg }

/** A screen's content, kept to a readable width on tablets and desktops. */
export const $page: ViewStyle = {
  flexGrow: 1,
  alignSelf: "center",
  width: "100%",
  maxWidth: sizes.column,
  padding: spacing.lg,
  gap: spacing.md,
}

export const $card: ViewStyle = {
  gap: spacing.sm,
  padding: spacing.md,
  borderWidth: 1,
  borderColor: colors.line,
  borderRadius: radii.card,
  backgroundColor: colors.card,
}

export const $grow = { flexGrow: 1 } satisfies ViewStyle

/** One of two buttons in a row, which stack where their words need the room. */
export const $half: ViewStyle = { flexGrow: 1, minWidth: "44%" }

/** Not pinned: on a small screen, the way to the main button leads past all that it acts on. */
export const $footer: ViewStyle = { gap: spacing.sm, marginTop: "auto" }
