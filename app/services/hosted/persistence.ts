import AsyncStorage from "@react-native-async-storage/async-storage"
import * as FirebaseAuth from "firebase/auth"

// The package ships this function for phones but leaves it out of its types.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: typeof AsyncStorage): FirebaseAuth.Persistence
}

export function phonePersistence(): FirebaseAuth.Persistence {
  return FirebaseAuth.getReactNativePersistence(AsyncStorage)
}

export function browserPersistence(): FirebaseAuth.Persistence {
  return FirebaseAuth.browserLocalPersistence
}
