import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"
import { onAppState } from "@/utils/foreground"
import { type Stop, stopAll } from "@/utils/stop"

export type WatchNetwork = (report: (hasNetwork: boolean) => void) => Stop

export const watchNetwork: WatchNetwork = (report) => {
  // Not `isInternetReachable`: an own server may be on a network that has no way out.
  const reportState = ({ isConnected }: NetworkState): void => report(isConnected !== false)
  const checkNow = (): void => void getNetworkStateAsync().then(reportState)
  const subscription = addNetworkStateListener(reportState)
  checkNow()
  // A suspended app misses the changes.
  return stopAll(() => subscription.remove(), onAppState("active", checkNow))
}
