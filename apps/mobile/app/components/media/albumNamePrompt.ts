import { MAX_ALBUM_NAME_LENGTH, parseAlbumName } from "@/core/vault/albumName"
import type { PromptOptions } from "@/hooks/useDialogs"
import { i18n } from "@/i18n/i18n"

/** Describes the prompt that names a new album or, given `currentName`, renames one. */
export function createAlbumNamePrompt(currentName?: string): PromptOptions {
  const isNew = currentName === undefined
  return {
    title: i18n.t(isNew ? "vault.album.new" : "vault.album.rename"),
    label: i18n.t("vault.album.nameLabel"),
    submitLabel: i18n.t(isNew ? "vault.album.create" : "common.save"),
    initialValue: currentName,
    getError(text) {
      const { status } = parseAlbumName(text)
      if (status === "valid") return null
      return i18n.t(`vault.album.nameError.${status}`, { maxLength: MAX_ALBUM_NAME_LENGTH })
    },
  }
}
