import { z } from "zod"
import { draftSchema } from "@domain/draft"
import { mediaSchema, pictureSchema } from "@domain/picture"
import { projectSchema } from "@domain/project"
import { knownEntries } from "@domain/utils/forwardCompatible"

const addressesSchema = pictureSchema.pick({ id: true, url: true, smallUrl: true })
type PictureAddresses = z.infer<typeof addressesSchema>

/** What the table and the picture files are made from. An export's rows have no hashes. */
export const exportedRowsSchema = z.object({
  projects: knownEntries(projectSchema.pick({ id: true, name: true, timeZone: true })).default([]),
  drafts: knownEntries(
    draftSchema.extend({ media: z.array(mediaSchema.omit({ sha256: true })).default([]) }),
  ).default([]),
  pictures: knownEntries(addressesSchema).default([]),
})
export type ExportedRows = z.infer<typeof exportedRowsSchema>

export function pictureFile(id: string): string {
  return `pictures/${id}.jpg`
}

/** An old post's picture has left the list, but its small copy is still there. */
export function storedPictures({ pictures, drafts }: ExportedRows): PictureAddresses[] {
  const onDrafts = drafts.flatMap(({ media, mediaUrls }) =>
    media.flatMap(
      ({ pictureId: id, smallUrl }, index) =>
        addressesSchema.safeParse({ id, smallUrl, url: mediaUrls[index] }).data ?? [],
    ),
  )
  return [...new Map([...onDrafts, ...pictures].map((picture) => [picture.id, picture])).values()]
}
