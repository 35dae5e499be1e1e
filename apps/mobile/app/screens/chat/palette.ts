/** The same in both themes, as the outgoing bubble and the QR code are. */
export const chatColors = {
  outgoingQuote: "#00000038",
  readTick: "#E6FA8C",
  onReadTick: "#14170A",
  qrBackground: "#FFFFFF",
  qrModule: "#1B1322",
}
