import { useTranslation } from "react-i18next"

import { createAlbum } from "@/core/vault/albumCommands"
import type { MediaSource } from "@/core/vault/import/mediaSource"
import { useVault } from "@/hooks/useVault"
import { useStackNavigation } from "@/navigators/stack"

type StartImport = (albumId: string | null, sources: MediaSource[]) => Promise<void>

/**
 * Returns a function that opens an album, or a new one for a null id, and imports `sources` there.
 * With `popTo`, the current screen closes.
 */
export function useStartImport(navigationMethod: "navigate" | "popTo" = "navigate"): StartImport {
  const { t } = useTranslation()
  const vault = useVault()
  const navigation = useStackNavigation()

  return async (albumId, sources) => {
    if (sources.length === 0) return
    const targetId = albumId ?? (await createAlbum(vault, t("vault.home.defaultAlbumName")))
    if (navigationMethod === "popTo") navigation.popTo("Album", { albumId: targetId, sources })
    else navigation.navigate("Album", { albumId: targetId, sources })
  }
}
