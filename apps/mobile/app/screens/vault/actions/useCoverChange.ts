import { useTranslation } from "react-i18next"

import { setAlbumCover } from "@/core/vault/albumCommands"
import type { VaultItem } from "@/core/vault/tables"
import { useAction } from "@/hooks/useAction"
import { useToast } from "@/hooks/useToast"
import { useVault } from "@/hooks/useVault"

/** Returns a function that makes an item the cover of its album. */
export function useCoverChange(): (item: VaultItem) => void {
  const { t } = useTranslation()
  const vault = useVault()
  const showToast = useToast()

  return useAction(async ({ albumId, id }: VaultItem) => {
    await setAlbumCover(vault, albumId, id)
    showToast({ message: t("vault.album.coverChanged") })
  }).run
}
