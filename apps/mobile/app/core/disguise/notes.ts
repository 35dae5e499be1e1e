import { z } from "zod"

import type { RecordType } from "./RecordStore"

const MAX_PREVIEW_LENGTH = 300

const noteSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  updatedAt: z.number(),
})

export type Note = z.output<typeof noteSchema>

export const noteRecordType: RecordType<Note> = {
  keyPrefix: "notes/",
  schema: noteSchema,
  isBlank: ({ title, body }) => (title + body).trim() === "",
}

/** Returns the notes that contain every word of `query`, the most recently edited first. */
export function searchNotes(notes: Note[], query: string): Note[] {
  const words = foldText(query).split(/\s+/).filter(Boolean)
  return notes
    .filter(({ title, body }) => words.every((word) => foldText(`${title} ${body}`).includes(word)))
    .sort((first, second) => second.updatedAt - first.updatedAt)
}

/** A note without a title is listed under its first line. */
export function summarizeNote({ title, body }: Note): { heading: string; preview: string } {
  const text = `${title}\n${body.trim().slice(0, MAX_PREVIEW_LENGTH)}`
  const [heading = "", ...lines] = text.trim().split(/\s*\n\s*/)
  return { heading, preview: lines.join(" ") }
}

/** Removes case and accents. */
function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
}
