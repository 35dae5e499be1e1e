import type { DeviceContext, VaultContext } from "../session/context"
import type { Disguise } from "../settings/deviceSettings"

/** The setting is the commit point: if the launcher is interrupted, the next launch completes it. */
export async function changeDisguise(
  vault: VaultContext,
  disguise: Disguise,
): Promise<{ status: "changed" | "iconUnchanged" }> {
  // A notification's header shows the app's real name.
  if (disguise !== "none" && vault.settings.getValue().notificationsEnabled) {
    await vault.settings.updateValue({ notificationsEnabled: false })
  }
  vault.deviceSettings.updateValue({ disguise })
  try {
    await reconcileLauncher(vault)
    return { status: "changed" }
  } catch (error) {
    vault.services.crashReporter.reportError(error)
    return { status: "iconUnchanged" }
  }
}

/** Leaves only the icon of the disguise setting. Enabling comes first, so there is always one. */
export async function reconcileLauncher({
  services: { launcher },
  deviceSettings,
}: DeviceContext): Promise<void> {
  const enabledIcons = await launcher.listEnabledIcons()
  const { disguise } = deviceSettings.getValue()
  if (!enabledIcons.includes(disguise)) await launcher.enableIcon(disguise)
  for (const icon of enabledIcons) {
    if (icon !== disguise) await launcher.disableIcon(icon)
  }
}
