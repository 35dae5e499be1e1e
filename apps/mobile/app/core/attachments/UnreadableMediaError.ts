/** The chosen file is damaged, or in a format that this phone cannot decode. */
export class UnreadableMediaError extends Error {
  override name = "UnreadableMediaError"
}

/** A rejection handler for calls into the phone's decoders. */
export function throwUnreadableMedia(cause: unknown): never {
  throw new UnreadableMediaError("The phone could not decode the file", { cause })
}
