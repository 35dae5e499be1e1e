import type { GalleryAccess } from "@/services/gallery"

import { throwIfAborted } from "../async/abort"
import type { VaultContext } from "../session/context"

/** Prompts only while access is denied: with limited access, Android would reopen its selector. */
export async function requestGalleryAccess(vault: VaultContext): Promise<GalleryAccess> {
  const { gallery } = vault.services
  const currentAccess = await gallery.getAccess()
  if (currentAccess !== "denied") return currentAccess
  const access = await vault.autoLock.runWithSystemUi(() => gallery.requestAccess())
  throwIfAborted(vault.signal)
  return access
}
