export interface CompressionOptions {
  signal: AbortSignal
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void
}

export interface VideoCompressor {
  /**
   * Re-encodes the picture and sound into a temporary MP4 that the caller deletes. Location
   * metadata is not removed. Rejects when the phone cannot decode the input.
   */
  compressVideo(uri: string, options: CompressionOptions): Promise<string>
}
