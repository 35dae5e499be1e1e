import { createContext } from "react"

import type { VoiceNoteRecorder } from "@/core/attachments/voice/VoiceNoteRecorder"

export const RecorderContext = createContext<VoiceNoteRecorder | null>(null)
