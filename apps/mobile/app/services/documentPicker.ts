/** A file that a system picker returned. Its `uri` is a temporary copy, or a `content://` URI. */
export interface PickedFile {
  uri: string
  fileName: string
  mime: string | null
  sizeBytes: number | null
  modifiedAt?: number
}

export interface DocumentPicker {
  /** Returns no files when the user cancels. `mimeTypes` may hold wildcards such as `image/*`. */
  pickFiles(options: { mimeTypes: string[]; isMultiple: boolean }): Promise<PickedFile[]>
}
