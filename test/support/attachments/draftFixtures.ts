import { type AttachmentDraft, createDrafts, type DraftBatch } from "@/core/attachments/drafts"
import { pickGallerySources } from "@/core/attachments/draftSources"
import type { VaultContext } from "@/core/session/context"
import type { ExternalFile } from "@dev/fakes/FakeSystem"

import type { TestServices } from "../createTestServices"
import { buildGif, buildMp4WithLocation } from "./mediaFiles"

export const PHOTO_FILE: ExternalFile = {
  fileName: "beach.jpg",
  bytes: Buffer.from("photo pixels"),
}
export const VIDEO_FILE: ExternalFile = { fileName: "beach.mp4", bytes: buildMp4WithLocation() }
export const GIF_FILE: ExternalFile = { fileName: "wave.gif", bytes: buildGif() }

interface VaultFixture {
  vault: VaultContext
  services: TestServices
}

/** Adds `files` to the gallery, and picks all of it. */
export async function pickDrafts(
  { vault, services }: VaultFixture,
  ...files: ExternalFile[]
): Promise<DraftBatch> {
  for (const file of files) await services.gallery.addAsset(file)
  return createDrafts(vault, await pickGallerySources(vault))
}

export async function pickDraft(
  fixture: VaultFixture,
  file: ExternalFile,
): Promise<AttachmentDraft> {
  const { drafts, refusals } = await pickDrafts(fixture, file)
  if (!drafts[0]) throw new Error(`createDrafts refused with status=${refusals[0]?.status}`)
  return drafts[0]
}
