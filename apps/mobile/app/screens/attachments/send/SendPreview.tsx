import { StatusBar } from "expo-status-bar"
import Trash from "lucide-react-native/icons/trash-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/IconButton"
import { useBottomInset } from "@/components/layout/insets"
import { ScreenHeader } from "@/components/layout/ScreenHeader"
import { ProgressSheet } from "@/components/overlays/ProgressSheet"
import { useBackButton } from "@/hooks/useBackButton"
import { ThemeContext } from "@/theme/context"
import { fixedColors } from "@/theme/palette"
import { darkTheme } from "@/theme/theme"

import { CaptionBar } from "./CaptionBar"
import { DraftPicture } from "./DraftPicture"
import { DraftStrip } from "./DraftStrip"
import {
  type DraftEditor,
  type DraftEditorOptions,
  type DraftItem,
  useDraftEditor,
} from "./useDraftEditor"
import { ViewOnceSwitch } from "./ViewOnceSwitch"

interface SendPreviewProps extends DraftEditorOptions {
  title: string
}

interface SectionProps {
  editor: DraftEditor
  item: DraftItem
}

/** Shows what is about to be sent, with a caption for each item and one view-once switch for all. */
export function SendPreview({ title, ...options }: SendPreviewProps): ReactElement | null {
  const { t } = useTranslation()
  const paddingTop = useSafeAreaInsets().top
  const bottomInset = useBottomInset()
  const editor = useDraftEditor(options)
  const { items, job } = editor
  const item = items[editor.selectedIndex]
  useBackButton(editor.requestClose)

  if (!item) return null
  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomInset}
        style={[styles.frame, { paddingTop }]}
      >
        <Header title={title} editor={editor} item={item} />
        <DraftPicture key={item.draft.uri} draft={item.draft} isSending={editor.isSending} />
        <Controls editor={editor} item={item} />
      </KeyboardAvoidingView>
      {job.isRunning && items.some(({ draft }) => draft.type === "video") && (
        <ProgressSheet
          title={t("attachments.preview.compressing")}
          message={t("attachments.preview.compressingMessage")}
          fraction={job.progress ?? 0}
          onCancel={job.cancelJob}
        />
      )}
    </ThemeContext>
  )
}

function Header({ title, editor, item }: SectionProps & { title: string }): ReactElement {
  const { t } = useTranslation()
  const isMultiple = editor.items.length > 1
  const position = { position: editor.selectedIndex + 1, count: editor.items.length }
  const removeButton = (
    <IconButton
      icon={Trash}
      label={t("attachments.preview.remove")}
      isDisabled={editor.isSending}
      onPress={() => editor.removeItem(item.draft)}
    />
  )

  return (
    <ScreenHeader
      title={title}
      subtitle={isMultiple ? t("attachments.preview.position", position) : undefined}
      leadingAction="close"
      onLeadingPress={editor.requestClose}
      actions={isMultiple && removeButton}
    />
  )
}

function Controls({ editor, item }: SectionProps): ReactElement {
  const paddingBottom = useBottomInset()
  const { selectedIndex, isSending, isViewOnce } = editor
  const drafts = editor.items.map(({ draft }) => draft)
  const gifCount = drafts.filter(({ type }) => type === "gif").length

  return (
    <View pointerEvents={isSending ? "none" : "auto"} style={[styles.controls, { paddingBottom }]}>
      {drafts.length > 1 && (
        <DraftStrip drafts={drafts} selectedIndex={selectedIndex} onSelect={editor.selectIndex} />
      )}
      {gifCount < drafts.length && (
        <ViewOnceSwitch isOn={isViewOnce} hasGif={gifCount > 0} onChange={editor.setIsViewOnce} />
      )}
      <CaptionBar
        caption={item.caption}
        isSending={isSending}
        onChange={(caption) => editor.setCaption(item.draft, caption)}
        onSend={editor.sendItems}
      />
    </View>
  )
}

const { spacing } = darkTheme

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  controls: { gap: spacing.md, paddingTop: spacing.md },
})
