import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"
import { PICTURE_SIDE } from "@domain/picture"
import type { PhotoSource, System } from "./system"

const JPEG_QUALITY = 0.85

/** The server reads no HEIC, and a camera's full size would take long to send. */
export async function toSmallJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  // Measured here, since a picker may report no size, or that of the photo before it is turned.
  const whole = await context.renderAsync()
  const { width, height } = whole
  if (Math.max(width, height) > PICTURE_SIDE) {
    context.resize(width > height ? { width: PICTURE_SIDE } : { height: PICTURE_SIDE })
  }
  const small = await context.renderAsync()
  const { base64 = "" } = await small.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  })
  for (const held of [context, whole, small]) held.release()
  return base64
}

async function openPicker(source: PhotoSource, most: number): Promise<ImagePickerResult> {
  // Android may restart the app while the camera is open. The photo taken then is not lost.
  const pending = await getPendingResultAsync()
  if (pending && "assets" in pending && pending.assets) return pending
  if (source === "camera") return launchCameraAsync()
  return launchImageLibraryAsync({
    allowsMultipleSelection: most > 1,
    selectionLimit: most,
    orderedSelection: true,
  })
}

export const pickPhotos: System["pickPhotos"] = async (source, most) => {
  // The system's library picker needs no permission.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) return "denied"
  const { assets } = await openPicker(source, most)
  const jpegs: string[] = []
  // One by one: a decoded photo can take 200 MB.
  for (const { uri } of assets?.slice(0, most) ?? []) jpegs.push(await toSmallJpeg(uri))
  return jpegs
}
