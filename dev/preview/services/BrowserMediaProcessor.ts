import { base64 } from "@scure/base"

import { joinUri } from "@/core/storage/paths"
import type { MediaKind } from "@/services/gallery"
import type { MediaProcessor, RenderedImage } from "@/services/mediaProcessor"

import type { BrowserFileSystem } from "./BrowserFileSystem"
import { encodeJpeg } from "./encodeJpeg"

const GALLERY_THUMBNAIL_EDGE = 320

export class BrowserMediaProcessor implements MediaProcessor {
  private renderCount = 0

  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async renderPhoto(uri: string, maxEdge: number): Promise<RenderedImage> {
    return this.renderBitmap(await createImageBitmap(this.fileSystem.readBlob(uri)), maxEdge)
  }

  async renderVideoFrame(uri: string, maxEdge: number): Promise<RenderedImage> {
    return this.renderBitmap(await createImageBitmap(await this.loadVideo(uri)), maxEdge)
  }

  async getVideoDurationSec(uri: string): Promise<number> {
    return (await this.loadVideo(uri)).duration
  }

  /** Returns a gallery thumbnail, or an empty string for a format that the browser cannot decode. */
  async renderDataUri(uri: string, kind: MediaKind): Promise<string> {
    const rendering =
      kind === "photo"
        ? this.renderPhoto(uri, GALLERY_THUMBNAIL_EDGE)
        : this.renderVideoFrame(uri, GALLERY_THUMBNAIL_EDGE)
    const image = await rendering.catch(() => null)
    if (!image) return ""
    const bytes = this.fileSystem.readFile(image.uri)
    await this.fileSystem.deleteEntry(image.uri)
    return `data:image/jpeg;base64,${base64.encode(bytes)}`
  }

  private async renderBitmap(bitmap: ImageBitmap, maxEdge: number): Promise<RenderedImage> {
    const sourceSize = { width: bitmap.width, height: bitmap.height }
    const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height))
    const size = {
      width: Math.round(bitmap.width * scale),
      height: Math.round(bitmap.height * scale),
    }
    const bytes = encodeJpeg(size, (context) =>
      context.drawImage(bitmap, 0, 0, size.width, size.height),
    )
    const uri = joinUri(this.fileSystem.cacheDirectory, `rendered-${this.renderCount++}.jpg`)
    await this.fileSystem.writeFile(uri, bytes)
    return { ...size, uri, sourceSize }
  }

  private async loadVideo(uri: string): Promise<HTMLVideoElement> {
    const video = document.createElement("video")
    video.src = URL.createObjectURL(this.fileSystem.readBlob(uri))
    video.currentTime = 0.01
    await new Promise((resolve, reject) => {
      video.onseeked = resolve
      video.onerror = () => reject(new Error(`The browser cannot decode uri=${uri}`))
    }).finally(() => URL.revokeObjectURL(video.src))
    return video
  }
}
