import { t } from "i18next"
import { Component, type ReactNode } from "react"
import { Button } from "./Button"
import { Placeholder } from "./Placeholder"
import { Screen } from "./Screen"

interface CrashGuardProps {
  children: ReactNode
  onBack?: () => void
}

/** Keeps one crashing screen from taking the rest of the app with it. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true }
  }

  override render(): ReactNode {
    const { children, onBack } = this.props
    if (!this.state.crashed) return children
    return (
      <Screen>
        <Placeholder title={t("common.crashed")} hint={t("common.crashedHint")}>
          <Button label={t("common.retry")} onPress={() => this.setState({ crashed: false })} />
          {onBack && <Button variant="quiet" label={t("common.back")} onPress={onBack} />}
        </Placeholder>
      </Screen>
    )
  }
}
