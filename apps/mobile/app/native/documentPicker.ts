import { getDocumentAsync } from "expo-document-picker"

import type { DocumentPicker } from "@/services/documentPicker"

export const nativeDocumentPicker: DocumentPicker = {
  async pickFiles({ mimeTypes, isMultiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: isMultiple,
      // Android would copy on its main thread, before any size check. iOS always returns a copy.
      copyToCacheDirectory: false,
    })
    return (assets ?? []).map(({ uri, name, mimeType, size, lastModified }) => ({
      uri,
      fileName: name,
      mime: mimeType ?? null,
      sizeBytes: size ?? null,
      modifiedAt: lastModified,
    }))
  },
}
