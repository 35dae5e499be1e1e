import { QueryCache, QueryClient, QueryClientProvider } from "@tanstack/react-query"
import { type ReactElement, type ReactNode, useEffect, useState } from "react"

import { isAbortError } from "@/core/async/abort"
import type { ChangeKey, VaultContext } from "@/core/session/context"
import { useServices } from "@/hooks/useSession"
import type { CrashReporter } from "@/services/crashReporter"
import type { Unsubscribe } from "@/services/subscription"

/** The pause between reloads during a burst of changes, such as an import or a chat backlog. */
const RELOAD_INTERVAL_MS = 50

interface QueryProviderProps {
  vault: VaultContext | null
  children: ReactNode
}

/** A query cache that follows the vault's changes, and is emptied when the vault locks. */
export function QueryProvider({ vault, children }: QueryProviderProps): ReactElement {
  const { crashReporter } = useServices()
  const [client] = useState(() => createQueryClient(crashReporter))

  useEffect(() => (vault ? reloadOnChanges(client, vault) : undefined), [client, vault])
  useEffect(() => () => client.clear(), [client])
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>
}

function createQueryClient(crashReporter: CrashReporter): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        if (!isAbortError(error)) crashReporter.reportError(error)
      },
    }),
    defaultOptions: {
      // The data is local, so it is never stale until a change says so, and never waits for a network.
      queries: { staleTime: Infinity, gcTime: 0, retry: false, networkMode: "always" },
      mutations: { gcTime: 0, networkMode: "always" },
    },
  })
}

/** Reloads at once for a lone change. Changes that arrive during a reload share the next one. */
function reloadOnChanges(client: QueryClient, vault: VaultContext): Unsubscribe {
  const pendingKeys = new Map<string, ChangeKey>()
  let isReloading = false

  async function reloadPendingKeys(): Promise<void> {
    isReloading = true
    // One commit usually emits several keys in a row.
    await Promise.resolve()
    while (pendingKeys.size > 0 && !vault.signal.aborted) {
      const keys = [...pendingKeys.values()]
      pendingKeys.clear()
      await Promise.all(keys.map((queryKey) => reloadQueries(client, queryKey)))
      await new Promise((resolve) => setTimeout(resolve, RELOAD_INTERVAL_MS))
    }
    isReloading = false
  }

  return vault.changes.subscribe((key) => {
    pendingKeys.set(JSON.stringify(key), key)
    if (!isReloading) void reloadPendingKeys()
  })
}

async function reloadQueries(client: QueryClient, queryKey: ChangeKey): Promise<void> {
  // Invalidation alone lets a first load finish, although it may have read before the change.
  await client.cancelQueries({ queryKey })
  await client.invalidateQueries({ queryKey })
}
