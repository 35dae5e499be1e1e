import type { ExternalFile, PromptHandler, SystemPrompt } from "@dev/fakes/FakeSystem"

type PromptAnswer = (prompt: SystemPrompt) => string[] | Promise<string[]>

/** Answers the system's screens. Unless told otherwise it accepts, and picks all that is offered. */
export class ScriptedPromptHandler implements PromptHandler {
  readonly shownPrompts: SystemPrompt[] = []
  /** What the document picker returns. */
  externalFiles: ExternalFile[] = []
  private readonly answers = new Map<string, PromptAnswer>()

  /** `answer` runs while the app is in the background, so it can also let time pass. */
  answerNextPrompt(name: string, answer: PromptAnswer): void {
    this.answers.set(name, answer)
  }

  dismissNextPrompt(name: string): void {
    this.answerNextPrompt(name, () => [])
  }

  async chooseOptions(prompt: SystemPrompt): Promise<string[]> {
    this.shownPrompts.push(prompt)
    const answer = this.answers.get(prompt.name)
    this.answers.delete(prompt.name)
    if (answer) return answer(prompt)
    return prompt.options.map(({ id }) => id).slice(0, prompt.isMultiple ? undefined : 1)
  }

  async chooseFiles(): Promise<ExternalFile[]> {
    return this.externalFiles
  }
}
