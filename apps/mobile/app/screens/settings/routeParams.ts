export type SettingsRouteParams = {
  ChangePin: undefined
  EnableBiometrics: { sensorName: string }
  Decoy: undefined
  SetDecoyPin: undefined
  RemoveDecoy: undefined
  PanicShake: undefined
  Appearance: undefined
  Storage: undefined
  Protection: undefined
  EmergencyClear: undefined
}
