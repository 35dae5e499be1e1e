/** The system share sheet. It reports no outcome, and may resolve before a recipient has read. */
export interface Sharing {
  shareText(text: string): Promise<void>
  shareFile(uri: string, mime: string): Promise<void>
}
