import { generateId } from "@/core/crypto/primitives"
import { writeFileChunks } from "@/core/storage/fileChunks"
import { joinUri } from "@/core/storage/paths"
import type { ImageSize, MediaProcessor, RenderedImage } from "@/services/mediaProcessor"
import type { FakeSystem } from "@dev/fakes/FakeSystem"

const RENDERED_BYTES = 256

/** "Renders" the input's first bytes, so that a marker in the input also reaches its thumbnail. */
export class FakeMediaProcessor implements MediaProcessor {
  isDecodingFailing = false
  sourceSize: ImageSize = { width: 1600, height: 1200 }
  videoDurationSec = 24

  constructor(private readonly system: FakeSystem) {}

  async renderPhoto(sourceUri: string, maxEdge: number): Promise<RenderedImage> {
    const { fileSystem, sodium } = this.system.params
    this.assertDecodable()
    const reader = await fileSystem.openReader(sourceUri)
    const bytes = await reader.read(RENDERED_BYTES)
    await reader.close()
    const uri = joinUri(fileSystem.cacheDirectory, `${generateId(sodium)}.jpg`)
    await writeFileChunks(fileSystem, uri, [bytes])

    const { sourceSize } = this
    const scale = Math.min(1, maxEdge / Math.max(sourceSize.width, sourceSize.height))
    return {
      uri,
      sourceSize,
      width: Math.round(sourceSize.width * scale),
      height: Math.round(sourceSize.height * scale),
    }
  }

  renderVideoFrame(uri: string, maxEdge: number): Promise<RenderedImage> {
    return this.renderPhoto(uri, maxEdge)
  }

  async getVideoDurationSec(): Promise<number> {
    this.assertDecodable()
    return this.videoDurationSec
  }

  private assertDecodable(): void {
    if (this.isDecodingFailing) throw new Error("The input could not be decoded")
  }
}
