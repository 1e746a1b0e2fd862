import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"
import { whenAppTurns } from "@/utils/foreground"
import { stopAll, type Stop } from "@/utils/stop"

export type WatchNetwork = (report: (hasNetwork: boolean) => void) => Stop

export const watchNetwork: WatchNetwork = (report) => {
  // Not `isInternetReachable`: an own server may be on a network that has no way out.
  const tell = ({ isConnected }: NetworkState): void => report(isConnected !== false)
  const look = (): void => void getNetworkStateAsync().then(tell)
  const subscription = addNetworkStateListener(tell)
  look()
  // A suspended app misses the changes.
  return stopAll(() => subscription.remove(), whenAppTurns("active", look))
}
