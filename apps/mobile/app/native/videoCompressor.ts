import { Paths } from "expo-file-system"
import { Video } from "react-native-compressor"

import type { VideoCompressor } from "@/services/videoCompressor"

const MAX_EDGE_PIXELS = 1280
const PROGRESS_STEP_PERCENT = 1

export const nativeVideoCompressor: VideoCompressor = {
  async compressVideo(uri, { signal, onProgress }) {
    let cancellationId = ""
    const cancelCompression = (): void => Video.cancelCompression(cancellationId)
    signal.addEventListener("abort", cancelCompression)
    try {
      const outputUri = await Video.compress(
        uri,
        {
          // The manual method can choose odd dimensions, which H.264 encoders refuse.
          compressionMethod: "auto",
          maxSize: MAX_EDGE_PIXELS,
          minimumFileSizeForCompress: 0,
          progressDivider: PROGRESS_STEP_PERCENT,
          getCancellationId: (id) => (cancellationId = id),
        },
        onProgress,
      )
      // iOS reports a failed export by returning the input, which may hold a GPS track.
      if (Paths.basename(outputUri) === Paths.basename(uri)) {
        throw new Error("Video.compress returned its input")
      }
      return outputUri
    } finally {
      signal.removeEventListener("abort", cancelCompression)
    }
  },
}
