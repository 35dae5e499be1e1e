import { createTemporaryFile } from "@/core/storage/temporaryFiles"
import type { CompressionOptions, VideoCompressor } from "@/services/videoCompressor"

import type { FakeSystem } from "./FakeSystem"

const STALLED_FRACTION = 0.4

/** Copies the video. Like the real compressor, it keeps the location metadata. */
export class FakeVideoCompressor implements VideoCompressor {
  isDecodingFailing = false
  /** Makes a compression report some progress and then wait until it is cancelled. */
  isStalled = false

  constructor(private readonly system: FakeSystem) {}

  async compressVideo(
    sourceUri: string,
    { signal, onProgress }: CompressionOptions,
  ): Promise<string> {
    if (this.isDecodingFailing) throw new Error("The input could not be decoded")
    if (this.isStalled) {
      await new Promise((resolve) => {
        signal.addEventListener("abort", resolve)
        onProgress(STALLED_FRACTION)
      })
      throw new Error("The compression was cancelled")
    }
    const { uri } = await createTemporaryFile(this.system.params, "compressed.mp4")
    await this.system.params.fileSystem.copyFile(sourceUri, uri)
    onProgress(1)
    return uri
  }
}
