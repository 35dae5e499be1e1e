import { Mutex } from "async-mutex"

import type { Services } from "@/services/services"
import type { Unsubscribe } from "@/services/subscription"

import { hasDecoy } from "../auth/pinSettings"
import { getPollToken } from "../chat/identity/identity"
import { runInBackground } from "../session/backgroundTask"
import type { VaultContext } from "../session/context"

/** The entry point calls this, because a background wake starts no screen and no session. */
export function showNotificationsOnWake({ pushGateway, notifications }: Services): void {
  pushGateway.onWake(() => notifications.showNewMessage())
}

/** While `vault` is open: shows no notification, and keeps its poll token in step with its switch. */
export function manageNotifications(vault: VaultContext): Unsubscribe {
  const { notifications, pushGateway } = vault.services
  const mutex = new Mutex()
  const syncToken = (): void =>
    runInBackground(
      vault,
      mutex.runExclusive(() => updateRegistration(vault)),
    )

  const subscriptions = [
    pushGateway.onWake(() => handleWakeWhileOpen(vault)),
    vault.settings.store.subscribe(syncToken),
    vault.changes.subscribe(([topic, detail]) => {
      if (topic === "chats" && detail === "identity") syncToken()
    }),
  ]
  syncToken()
  runInBackground(vault, notifications.dismissAll())
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}

/** Returns false when the phone's notification permission is denied. */
export async function enableNotifications(vault: VaultContext): Promise<boolean> {
  const isAllowed = await vault.autoLock.runWithSystemUi(() =>
    vault.services.notifications.requestAccess(),
  )
  await vault.settings.updateValue({ notificationsEnabled: isAllowed, notificationsOffered: true })
  return isAllowed
}

/** A notification names the real app, and contradicts an empty decoy. */
export async function wouldNotificationsExposeVault(vault: VaultContext): Promise<boolean> {
  return vault.deviceSettings.getValue().disguise !== "none" || hasDecoy(vault)
}

async function updateRegistration(vault: VaultContext): Promise<void> {
  const { pushGateway } = vault.services
  const token = vault.settings.getValue().notificationsEnabled ? await getPollToken(vault) : null
  if (token === null) await pushGateway.unregister(vault.slot.vaultId)
  else await pushGateway.register(token, vault.slot.vaultId)
}

async function handleWakeWhileOpen({ autoLock, services, signal }: VaultContext): Promise<void> {
  // Timeouts do not fire in a suspended app, so the vault may be overdue to lock.
  autoLock.handleLifecycleState(services.appLifecycle.getState())
  if (signal.aborted) await services.notifications.showNewMessage()
}
