import { type ReactElement, useEffect } from "react"
import { I18nextProvider, useTranslation } from "react-i18next"
import { ActivityIndicator, StyleSheet } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { useStore } from "zustand"

import { DialogProvider } from "@/components/overlays/DialogProvider"
import { PortalHost } from "@/components/overlays/Portal"
import { ToastProvider } from "@/components/overlays/ToastProvider"
import type { Session } from "@/core/session/Session"
import { SessionContext, useSession } from "@/hooks/useSession"
import { UnlockedVaultContext } from "@/hooks/useVault"
import { i18n } from "@/i18n/i18n"
import { AppNavigator } from "@/navigators/AppNavigator"
import { InviteLinkProvider } from "@/screens/chat/invite/InviteLinkProvider"
import { ErrorScreen } from "@/screens/error/ErrorScreen"
import { useTheme } from "@/theme/context"

import { AppEffects, VaultEffects } from "./effects"
import { ErrorBoundary } from "./ErrorBoundary"
import { PrivacyOverlay } from "./PrivacyOverlay"
import { QueryProvider } from "./QueryProvider"
import { ThemeProvider } from "./ThemeProvider"

/** The whole interface of one session. */
export function SessionRoot({ session }: { session: Session }): ReactElement {
  return (
    <SessionContext value={session}>
      <AppEffects />
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary session={session}>
                  <InviteLinkProvider>
                    <SessionContent />
                  </InviteLinkProvider>
                </ErrorBoundary>
                <PrivacyOverlay />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </SessionContext>
  )
}

function SessionContent(): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const session = useSession()
  const { status, vault } = useStore(session.store)
  const isStarting = status === "starting"

  useEffect(() => {
    if (!isStarting) session.device.services.display.hideSplashScreen()
  }, [isStarting, session])

  // The splash screen hides this at launch. It shows while an emergency clear deletes files.
  if (status === "starting")
    return (
      <ActivityIndicator
        aria-label={t("common.loading")}
        color={colors.secondaryText}
        style={StyleSheet.absoluteFill}
      />
    )
  if (status === "storageError")
    return <ErrorScreen isStorageError onRetry={() => void session.loadStorage()} />
  // The key discards every screen, sheet, toast and cached query when the vault locks.
  return (
    <UnlockedVaultContext key={vault?.slot.vaultId ?? status} value={vault}>
      <QueryProvider vault={vault}>
        <ToastProvider>
          {vault && <VaultEffects />}
          <PortalHost>
            <DialogProvider>
              <AppNavigator status={status} />
            </DialogProvider>
          </PortalHost>
        </ToastProvider>
      </QueryProvider>
    </UnlockedVaultContext>
  )
}
