import type { Clipboard } from "@/services/clipboard"

export class FakeClipboard implements Clipboard {
  text = ""

  async getText(): Promise<string> {
    return this.text
  }

  async setText(text: string): Promise<void> {
    this.text = text
  }
}
