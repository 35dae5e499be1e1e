export interface ImageSize {
  width: number
  height: number
}

/** An upright JPEG with no metadata, in a temporary file that the caller deletes. */
export interface RenderedImage extends ImageSize {
  uri: string
  /** The upright size of the input. */
  sourceSize: ImageSize
}

/** Every method rejects when the phone cannot decode the input. */
export interface MediaProcessor {
  /** Scales down, never up, so that the longer edge is at most `maxEdge` pixels. */
  renderPhoto(uri: string, maxEdge: number): Promise<RenderedImage>
  renderVideoFrame(uri: string, maxEdge: number): Promise<RenderedImage>
  getVideoDurationSec(uri: string): Promise<number>
}
