export interface VideoCompressor {
  /**
   * Returns the URI of a smaller MP4 in a temporary file. Location metadata is not removed.
   * `onProgress` receives a fraction from 0 to 1.
   */
  compressVideo(
    uri: string,
    options: { signal: AbortSignal; onProgress: (fraction: number) => void },
  ): Promise<string>
}
