import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"

import { avatarColors, fixedColors } from "@/theme/palette"

import { Text } from "./Text"

interface AvatarProps {
  name: string
  size?: number
}

/** The name's first character, on a color that the name determines. */
export function Avatar({ name, size = 52 }: AvatarProps): ReactElement {
  const characters = Array.from(name.trim())
  const checksum = characters.reduce((total, character) => total + character.charCodeAt(0), 0)
  const backgroundColor = avatarColors[checksum % avatarColors.length]

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <Text
        variant="title"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.38, lineHeight: size * 0.5 }]}
      >
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
  initial: { color: fixedColors.avatarText },
})
