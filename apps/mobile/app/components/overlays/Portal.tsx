import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from "react"
import { StyleSheet, View } from "react-native"
import { LayoutAnimationConfig } from "react-native-reanimated"

/** A null `content` removes the layer. */
type SetLayer = (id: string, content: ReactElement | null) => void

const PortalContext = createContext<SetLayer | null>(null)

/**
 * Draws modal layers above its children, inside the app's own window. A native `Modal` is a separate
 * window, which the privacy overlay and screenshot blocking do not reliably cover.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>())
  const setLayer: SetLayer = useCallback((id, content) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers)
      if (content) nextLayers.set(id, content)
      else nextLayers.delete(id)
      return nextLayers
    })
  }, [])

  return (
    <PortalContext value={setLayer}>
      {/* Locking unmounts the host, and no exit animation may keep content on screen after it. */}
      <LayoutAnimationConfig skipExiting>
        <View collapsable={false} style={styles.fill}>
          <View collapsable={false} aria-hidden={layers.size > 0} style={styles.fill}>
            {children}
          </View>
          {[...layers].map(([id, content], index) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={index < layers.size - 1}
              style={StyleSheet.absoluteFill}
            >
              {content}
            </View>
          ))}
        </View>
      </LayoutAnimationConfig>
    </PortalContext>
  )
}

/** Shows `children` as a full-screen modal layer. They see the host's context, not the screen's. */
export function Portal({ children }: { children: ReactElement }): null {
  const setLayer = useContext(PortalContext)
  const id = useId()

  useLayoutEffect(() => setLayer?.(id, children), [children, id, setLayer])
  useLayoutEffect(() => () => setLayer?.(id, null), [id, setLayer])
  return null
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
