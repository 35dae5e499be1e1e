const SILENCE_DB = -50
/** A recording quieter than this is not scaled up, so that silence does not look like speech. */
const MIN_PEAK_LEVEL = 0.3

/** Maps a microphone level in dBFS to a level from 0 to 1. */
export function convertDecibelsToLevel(levelDb: number): number {
  return Math.min(1, Math.max(0, 1 - levelDb / SILENCE_DB))
}

/** Averages or repeats `levels` so that there are exactly `barCount`. */
export function resampleLevels(levels: number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount)
    const endIndex = Math.floor(((barIndex + 1) * levels.length) / barCount)
    const sampleCount = Math.max(1, endIndex - startIndex)
    const samples = levels.slice(startIndex, startIndex + sampleCount)
    return samples.reduce((sum, level) => sum + level, 0) / sampleCount
  })
}

/** Returns `barCount` levels, scaled to their peak and rounded to keep the envelope small. */
export function createWaveform(levels: number[], barCount: number): number[] {
  const bars = resampleLevels(levels, barCount)
  const peakLevel = Math.max(MIN_PEAK_LEVEL, ...bars)
  return bars.map((level) => Number((level / peakLevel).toFixed(2)))
}
