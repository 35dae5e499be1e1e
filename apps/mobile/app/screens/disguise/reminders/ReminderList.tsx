import { FlashList } from "@shopify/flash-list"
import CirclePlus from "lucide-react-native/icons/circle-plus"
import ListChecks from "lucide-react-native/icons/list-checks"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { useBottomInset } from "@/components/layout/insets"
import { groupReminders, type Reminder, type ReminderGroup } from "@/core/disguise/reminders"
import { useNow } from "@/hooks/useNow"

import { SystemButton, TOUCH_TARGET } from "../components/SystemButton"
import { SystemEmptyState } from "../components/SystemEmptyState"
import { SystemText } from "../components/SystemText"
import { TitleBar, type TitleGestureProps } from "../components/TitleBar"
import { usePalette } from "../usePalette"
import type { RecordCollection } from "../useRecords"
import { ReminderRow } from "./ReminderRow"

interface ListItem {
  group: ReminderGroup
  /** Null for the group's heading. */
  reminder: Reminder | null
}

interface ReminderListProps extends TitleGestureProps {
  reminders: RecordCollection<Reminder>
  onOpen: (reminderId: string) => void
}

export function ReminderList({
  reminders,
  onOpen,
  onTitleLongPress,
}: ReminderListProps): ReactElement {
  const { t } = useTranslation()
  const palette = usePalette()
  const nowMs = useNow()
  const marginBottom = useBottomInset()
  const items = groupReminders(reminders.records, nowMs).flatMap((group) =>
    [null, ...group.reminders].map((reminder) => ({ group, reminder })),
  )

  function renderItem({ item: { group, reminder } }: { item: ListItem }): ReactElement {
    return reminder ? (
      <ReminderRow
        reminder={reminder}
        group={group}
        nowMs={nowMs}
        onPress={() => onOpen(reminder.id)}
        onChange={reminders.saveRecord}
        onDelete={() => reminders.deleteRecords([reminder], t("disguise.reminders.deleted"))}
      />
    ) : (
      <GroupHeading
        name={group.name}
        onClear={() => reminders.deleteRecords(group.reminders, t("disguise.reminders.cleared"))}
      />
    )
  }

  return (
    <>
      <TitleBar
        title={t("disguise.names.reminders")}
        color="tint"
        onTitleLongPress={onTitleLongPress}
      />
      {items.length === 0 ? (
        <SystemEmptyState
          icon={ListChecks}
          title={t("disguise.reminders.empty.title")}
          message={t("disguise.reminders.empty.message")}
        />
      ) : (
        <FlashList
          data={items}
          keyExtractor={({ group, reminder }) => reminder?.id ?? group.name}
          getItemType={({ reminder }) => (reminder ? "reminder" : "heading")}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={renderItem}
        />
      )}
      <SystemButton
        icon={CirclePlus}
        label={t("disguise.reminders.create")}
        onPress={() => onOpen(reminders.generateRecordId())}
        style={[styles.createButton, { marginBottom, borderTopColor: palette.fill }]}
      />
    </>
  )
}

interface GroupHeadingProps {
  name: ReminderGroup["name"]
  onClear: () => void
}

function GroupHeading({ name, onClear }: GroupHeadingProps): ReactElement {
  const { t } = useTranslation()

  return (
    <View style={styles.heading}>
      <SystemText
        role="heading"
        variant="headline"
        color={name === "overdue" ? "danger" : "primaryText"}
      >
        {t(`disguise.reminders.groups.${name}`)}
      </SystemText>
      {name === "completed" && (
        <SystemButton label={t("disguise.reminders.clear")} onPress={onClear} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: 20,
    paddingRight: 10,
  },
  createButton: {
    justifyContent: "flex-start",
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 20,
    paddingTop: 6,
    borderTopWidth: 1,
  },
})
