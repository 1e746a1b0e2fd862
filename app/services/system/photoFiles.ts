import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import type { PhotoFiles } from "./system"

// Only names are saved: iOS moves the app's folders with each update.
const folder = (): Directory => new Directory(Paths.document, "photos")
const fileOf = (name: string): File => new File(folder(), `${name}.jpg`)

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export const photoFiles: PhotoFiles = {
  write(name, jpeg) {
    const file = fileOf(name)
    file.create({ intermediates: true })
    file.write(jpeg, { encoding: "base64" })
  },
  read: (name) => fileOf(name).base64(),
  uriOf: (name) => fileOf(name).uri,
  remove: (name) => deleteIfThere(fileOf(name)),
  clear() {
    deleteIfThere(folder())
    void Image.clearDiskCache()
  },
}
