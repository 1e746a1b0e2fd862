// One by one: Metro would bundle every icon of the package's index.
export { default as BookCheck } from "lucide-react-native/icons/book-check"
export { default as Compass } from "lucide-react-native/icons/compass"
export { default as Download } from "lucide-react-native/icons/download"
export { default as House } from "lucide-react-native/icons/house"
export { default as Images } from "lucide-react-native/icons/images"
export { default as Megaphone } from "lucide-react-native/icons/megaphone"
export { default as Store } from "lucide-react-native/icons/store"
export { default as UserRound } from "lucide-react-native/icons/user-round"
