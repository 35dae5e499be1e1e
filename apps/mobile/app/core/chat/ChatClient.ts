import type { VaultContext } from "../session/context"

export class ChatClient {
  constructor(readonly vault: VaultContext) {}

  async start(): Promise<void> {}
}
