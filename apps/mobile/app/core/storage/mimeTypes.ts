import mime from "mime"

export function getMimeType(fileName: string): string | null {
  return mime.getType(fileName)
}

/** Returns the usual extension with its dot, or an empty string for an unknown type. */
export function getExtension(mimeType: string): string {
  // The registry lists "qt" first, which neither phone's gallery accepts.
  const extension = mimeType === "video/quicktime" ? "mov" : mime.getExtension(mimeType)
  return extension ? `.${extension}` : ""
}
