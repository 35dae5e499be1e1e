import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import type { Reminder, ReminderGroup } from "@/core/disguise/reminders"
import { useServices } from "@/hooks/useSession"

import { SwipeToDelete } from "../components/SwipeToDelete"
import { SystemIconButton, SystemPressable } from "../components/SystemButton"
import { SystemText } from "../components/SystemText"
import type { Palette } from "../palette"
import { usePaletteStyles } from "../usePalette"
import { formatDeadline } from "./formatDueDate"

interface ReminderRowProps {
  reminder: Reminder
  group: ReminderGroup
  nowMs: number
  onPress: () => void
  onChange: (reminder: Reminder) => void
  onDelete: () => void
}

export function ReminderRow({
  reminder,
  group,
  nowMs,
  onPress,
  onChange,
  onDelete,
}: ReminderRowProps): ReactElement {
  const styles = usePaletteStyles(createStyles)
  const { t } = useTranslation()
  const { clock, haptics } = useServices()
  const isCompleted = reminder.completedAt !== null
  const isFirst = group.reminders[0] === reminder
  const isLast = group.reminders.at(-1) === reminder
  const title = reminder.title.trim() || t("disguise.reminders.untitled")
  const details = reminder.details.trim()
  const deadline = isCompleted ? null : formatDeadline(reminder, nowMs)

  function toggleCompletion(): void {
    haptics.playEffect("selection")
    onChange({ ...reminder, completedAt: isCompleted ? null : clock.getCurrentTimeMs() })
  }

  return (
    <SwipeToDelete
      key={reminder.id}
      onPress={onPress}
      onDelete={onDelete}
      style={[styles.card, isFirst && styles.first, isLast && styles.last]}
    >
      {(handlePress) => (
        <View style={styles.row}>
          <SystemIconButton
            role="checkbox"
            aria-checked={isCompleted}
            label={title}
            icon={isCompleted ? CircleCheck : Circle}
            color={isCompleted ? "tint" : "secondaryText"}
            onPress={toggleCompletion}
            style={styles.checkbox}
          />
          <SystemPressable
            onPress={handlePress}
            style={[styles.content, !isLast && styles.divider]}
          >
            <SystemText
              color={isCompleted ? "secondaryText" : "primaryText"}
              numberOfLines={3}
              style={isCompleted && styles.completedTitle}
            >
              {title}
            </SystemText>
            {details !== "" && (
              <SystemText variant="caption" color="secondaryText" numberOfLines={2}>
                {details}
              </SystemText>
            )}
            {deadline !== null && (
              <SystemText
                variant="caption"
                color={group.name === "overdue" ? "danger" : "secondaryText"}
              >
                {deadline}
              </SystemText>
            )}
          </SystemPressable>
        </View>
      )}
    </SwipeToDelete>
  )
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: { marginHorizontal: 20 },
    first: { borderTopLeftRadius: 14, borderTopRightRadius: 14 },
    last: { marginBottom: 10, borderBottomLeftRadius: 14, borderBottomRightRadius: 14 },
    row: { minHeight: 56, flexDirection: "row" },
    checkbox: { width: 52 },
    content: { flex: 1, justifyContent: "center", gap: 1, paddingVertical: 9, paddingRight: 16 },
    divider: { borderBottomWidth: 1, borderBottomColor: palette.fill },
    completedTitle: { textDecorationLine: "line-through" },
  })
