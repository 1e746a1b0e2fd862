/* eslint-disable @typescript-eslint/no-require-imports -- each half loads modules that the other platform lacks */
import { Platform } from "react-native"

if (Platform.OS === "web") require("./app/inBrowser")
else require("./app/onPhone")
