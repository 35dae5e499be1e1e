export interface Audio {
  requestMicrophoneAccess(): Promise<boolean>
}
