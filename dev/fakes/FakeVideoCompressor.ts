import { throwIfAborted } from "@/core/async/abort"
import { createTemporaryFile } from "@/core/storage/temporaryFiles"
import type { VideoCompressor } from "@/services/videoCompressor"

import type { FakeSystem } from "./FakeSystem"

/** Copies the video. Like the real compressor, it keeps the location metadata. */
export class FakeVideoCompressor implements VideoCompressor {
  constructor(private readonly system: FakeSystem) {}

  async compressVideo(
    ...[sourceUri, options]: Parameters<VideoCompressor["compressVideo"]>
  ): Promise<string> {
    throwIfAborted(options.signal)
    const { uri } = await createTemporaryFile(this.system.params, "compressed.mp4")
    await this.system.params.fileSystem.copyFile(sourceUri, uri)
    options.onProgress(1)
    return uri
  }
}
