import { NavigationContext } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useContext, useEffect } from "react"
import { Keyboard, StyleSheet } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

import { Portal } from "@/components/overlays/Portal"
import { DialogsContext, useDialogs } from "@/hooks/useDialogs"

const FADE_MS = 160

interface FullScreenLayerProps {
  label: string
  children: ReactNode
}

/**
 * Covers the chat. It is not a route, because its content owns plaintext files and callbacks, which
 * do not belong in navigation state. It has no exit animation, so a closed view-once item is gone.
 */
export function FullScreenLayer({ label, children }: FullScreenLayerProps): ReactElement {
  const dialogs = useDialogs()
  const navigation = useContext(NavigationContext)
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <DialogsContext value={dialogs}>
          <Animated.View
            role="dialog"
            aria-label={label}
            entering={FadeIn.duration(FADE_MS)}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </Animated.View>
        </DialogsContext>
      </NavigationContext>
    </Portal>
  )
}
