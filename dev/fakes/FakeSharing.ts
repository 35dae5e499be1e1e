import type { Sharing } from "@/services/sharing"

import type { FakeSystem } from "./FakeSystem"

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = []
  readonly sharedFileUris: string[] = []

  constructor(private readonly system: FakeSystem) {}

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text)
    await this.showShareSheet(text)
  }

  async shareFile(uri: string): Promise<void> {
    const sizeBytes = await this.system.params.fileSystem.getFileSize(uri)
    if (sizeBytes === null) throw new Error(`No file at uri=${uri}`)
    this.sharedFileUris.push(uri)
    await this.showShareSheet(`A file of ${sizeBytes} bytes`)
  }

  private showShareSheet(title: string): Promise<string[]> {
    return this.system.showPrompt({
      name: "shareSheet",
      title,
      options: [{ id: "send", label: "Send" }],
    })
  }
}
