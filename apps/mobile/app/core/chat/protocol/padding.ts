import { KIBIBYTE } from "../../units"

const MIN_BUCKET_BYTES = 512
const MAX_DOUBLED_BUCKET_BYTES = 16 * KIBIBYTE
const SPACE_CHARACTER_CODE = 0x20

/** Pads to a size bucket with trailing spaces, which a JSON parser ignores. */
export function padJsonBytes(jsonBytes: Uint8Array): Uint8Array {
  const paddedBytes = new Uint8Array(computeBucketBytes(jsonBytes.length))
  paddedBytes.fill(SPACE_CHARACTER_CODE).set(jsonBytes)
  return paddedBytes
}

/** Buckets double up to 16 KiB, and then grow by 16 KiB. */
function computeBucketBytes(sizeBytes: number): number {
  let bucketBytes = MIN_BUCKET_BYTES
  while (bucketBytes < sizeBytes) bucketBytes += Math.min(bucketBytes, MAX_DOUBLED_BUCKET_BYTES)
  return bucketBytes
}
