import { createStore } from "zustand/vanilla"

import type { ExternalFile, PromptHandler, SystemPrompt } from "../../fakes/FakeSystem"

export interface OpenPrompt extends SystemPrompt {
  submitAnswer: (optionIds: string[]) => void
}

export class BrowserPromptHandler implements PromptHandler {
  readonly store = createStore<{ prompt: OpenPrompt | null }>(() => ({ prompt: null }))

  async chooseOptions(prompt: SystemPrompt): Promise<string[]> {
    const optionIds = await new Promise<string[]>((submitAnswer) =>
      this.store.setState({ prompt: { ...prompt, submitAnswer } }),
    )
    this.store.setState({ prompt: null })
    return optionIds
  }

  async chooseFiles({
    mimeTypes,
    isMultiple,
  }: {
    mimeTypes: string[]
    isMultiple: boolean
  }): Promise<ExternalFile[]> {
    const input = Object.assign(document.createElement("input"), {
      type: "file",
      accept: mimeTypes.join(),
      multiple: isMultiple,
    })
    await new Promise((resolve) => {
      input.addEventListener("change", resolve)
      input.addEventListener("cancel", resolve)
      input.click()
    })
    return Promise.all(
      Array.from(input.files ?? [], async (file) => ({
        fileName: file.name,
        bytes: new Uint8Array(await file.arrayBuffer()),
      })),
    )
  }
}
