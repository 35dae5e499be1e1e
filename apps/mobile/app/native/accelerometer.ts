import { Accelerometer as AccelerometerSensor } from "expo-sensors"

import { SECOND_MS } from "@/core/units"
import type { Accelerometer } from "@/services/accelerometer"

/** Android 12 and later deliver this rate only with the HIGH_SAMPLING_RATE_SENSORS permission. */
const SAMPLE_INTERVAL_MS = 20

export const nativeAccelerometer: Accelerometer = {
  subscribe(listener) {
    AccelerometerSensor.setUpdateInterval(SAMPLE_INTERVAL_MS)
    const subscription = AccelerometerSensor.addListener(({ x, y, z, timestamp }) =>
      listener({ x, y, z, timestampMs: timestamp * SECOND_MS }),
    )
    return () => subscription.remove()
  },
}
