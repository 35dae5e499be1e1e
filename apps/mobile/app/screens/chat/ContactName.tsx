import ShieldCheck from "lucide-react-native/icons/shield-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import type { ChatContact } from "@/core/chat/types"
import { useTheme } from "@/theme/context"

import { getContactName } from "./describeMessage"

/** The name on one line, followed by a shield if the contact is verified. */
export function ContactName({ contact }: { contact: ChatContact }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()

  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {getContactName(contact)}
      </Text>
      {contact.verified && (
        <View role="img" aria-label={t("chat.verified")}>
          <ShieldCheck color={colors.success} size={16} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 6 },
  name: { flexShrink: 1 },
})
