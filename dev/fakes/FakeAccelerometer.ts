import { Emitter } from "@/core/async/Emitter"
import type { AccelerationSample, Accelerometer } from "@/services/accelerometer"

export class FakeAccelerometer extends Emitter<AccelerationSample> implements Accelerometer {}
