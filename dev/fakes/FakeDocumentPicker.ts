import type { DocumentPicker, PickedFile } from "@/services/documentPicker"

import { copyToCache } from "./copyToCache"
import type { FakeSystem } from "./FakeSystem"

export class FakeDocumentPicker implements DocumentPicker {
  constructor(private readonly system: FakeSystem) {}

  async pickFiles(options: { mimeTypes: string[]; isMultiple: boolean }): Promise<PickedFile[]> {
    const { system } = this
    const files = await system.runInForeground(() =>
      system.params.promptHandler.chooseFiles(options),
    )
    return Promise.all(files.map((file) => copyToCache(system, file)))
  }
}
