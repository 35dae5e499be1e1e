import Eraser from "lucide-react-native/icons/eraser"
import Pencil from "lucide-react-native/icons/pencil"
import Trash2 from "lucide-react-native/icons/trash-2"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { useBottomInset } from "@/components/layout/insets"
import { PEN_COLORS } from "@/core/disguise/sketches"
import { useServices } from "@/hooks/useSession"

import { SystemIconButton, SystemPressable, TOUCH_TARGET } from "../components/SystemButton"
import { FLOATING_SHADOW, type Palette, strokeColors } from "../palette"
import { usePalette, usePaletteStyles } from "../usePalette"
import { type Brush, BRUSH_SIZES } from "./brush"

const DOT_DIAMETERS: Record<Brush["size"], number> = { thin: 6, medium: 11, thick: 18 }
const TOOLS = [
  { name: "pen", Icon: Pencil, isEraser: false },
  { name: "eraser", Icon: Eraser, isEraser: true },
] as const

interface SketchToolbarProps {
  brush: Brush
  onChange: (brush: Brush) => void
  canClear: boolean
  onClear: () => void
}

export function SketchToolbar({
  brush,
  onChange,
  canClear,
  onClear,
}: SketchToolbarProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const palette = usePalette()
  const { t } = useTranslation()
  const marginBottom = useBottomInset()
  const colors = strokeColors[palette.scheme]

  return (
    <View style={[styles.toolbar, { marginBottom }]}>
      <View style={styles.row}>
        {PEN_COLORS.map((color) => (
          <Option
            key={color}
            label={t(`disguise.sketch.colors.${color}`)}
            isSelected={color === brush.color && !brush.isEraser}
            ringColor={colors[color]}
            onPress={() => onChange({ ...brush, color, isEraser: false })}
          >
            <Dot diameter={32} color={colors[color]} />
          </Option>
        ))}
      </View>
      <View style={styles.row}>
        {TOOLS.map(({ name, Icon, isEraser }) => (
          <Option
            key={name}
            label={t(`disguise.sketch.${name}`)}
            isSelected={isEraser === brush.isEraser}
            onPress={() => onChange({ ...brush, isEraser })}
          >
            <Icon color={palette.primaryText} size={22} />
          </Option>
        ))}
        {BRUSH_SIZES.map((size) => (
          <Option
            key={size}
            label={t(`disguise.sketch.widths.${size}`)}
            isSelected={size === brush.size}
            onPress={() => onChange({ ...brush, size })}
          >
            <Dot
              diameter={DOT_DIAMETERS[size]}
              color={brush.isEraser ? palette.secondaryText : colors[brush.color]}
            />
          </Option>
        ))}
        <SystemIconButton
          icon={Trash2}
          label={t("disguise.sketch.clear")}
          color="primaryText"
          disabled={!canClear}
          onPress={onClear}
        />
      </View>
    </View>
  )
}

interface OptionProps {
  label: string
  isSelected: boolean
  /** Marks the selection with a ring instead of a fill. */
  ringColor?: string
  onPress: () => void
  children: ReactNode
}

function Option({ label, isSelected, ringColor, onPress, children }: OptionProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { haptics } = useServices()
  const selectedStyle = ringColor ? { borderWidth: 2, borderColor: ringColor } : styles.filled

  function handlePress(): void {
    haptics.playEffect("selection")
    onPress()
  }

  return (
    <SystemPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={handlePress}
      style={[styles.option, isSelected && selectedStyle]}
    >
      {children}
    </SystemPressable>
  )
}

function Dot({ diameter, color }: { diameter: number; color: string }): ReactElement {
  const shape = { width: diameter, height: diameter, borderRadius: diameter / 2 }
  return <View style={[shape, { backgroundColor: color }]} />
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    toolbar: {
      gap: 4,
      marginHorizontal: 16,
      padding: 10,
      borderRadius: 22,
      backgroundColor: palette.surface,
      boxShadow: FLOATING_SHADOW,
    },
    row: { flexDirection: "row", justifyContent: "space-between" },
    option: {
      width: TOUCH_TARGET,
      height: TOUCH_TARGET,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: TOUCH_TARGET / 2,
    },
    filled: { backgroundColor: palette.fill },
  })
