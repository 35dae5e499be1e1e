import { KIBIBYTE } from "@/core/units"

const SIZE_UNITS = ["B", "KB", "MB", "GB", "TB"]

/** Examples: `812 MB`, `1.3 GB`. */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes
  let unitIndex = 0
  while (value >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= KIBIBYTE
    unitIndex++
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${SIZE_UNITS[unitIndex]}`
}

/** Examples: `0:24`, `12:05`, `1:02:03`. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSec))
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = String(Math.floor(totalSeconds / 60) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, "0")
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`
}
