import { StatusBar } from "expo-status-bar"
import Trash from "lucide-react-native/icons/trash-2"
import { type ReactElement, useState } from "react"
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
import { type DraftEditorOptions, useDraftEditor } from "./useDraftEditor"
import { ViewOnceSwitch } from "./ViewOnceSwitch"

interface SendPreviewProps extends DraftEditorOptions {
  title: string
}

/** Shows what is about to be sent, with a caption for each item and one view-once switch for all. */
export function SendPreview({ title, ...options }: SendPreviewProps): ReactElement | null {
  const { t } = useTranslation()
  const paddingTop = useSafeAreaInsets().top
  const bottomInset = useBottomInset()
  const editor = useDraftEditor(options)
  const [requestedIndex, setRequestedIndex] = useState(0)
  useBackButton(editor.requestClose)

  const drafts = editor.items.map(({ draft }) => draft)
  const selectedIndex = Math.min(requestedIndex, drafts.length - 1)
  const item = editor.items[selectedIndex]
  if (!item) return null
  const isMultiple = drafts.length > 1
  const gifCount = drafts.filter(({ type }) => type === "gif").length
  const position = { position: selectedIndex + 1, count: drafts.length }

  return (
    <ThemeContext value={darkTheme}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomInset}
        style={[styles.frame, { paddingTop }]}
      >
        <ScreenHeader
          title={title}
          subtitle={isMultiple ? t("attachments.preview.position", position) : undefined}
          leadingAction="close"
          onLeadingPress={editor.requestClose}
          actions={
            isMultiple && (
              <IconButton
                icon={Trash}
                label={t("attachments.preview.remove")}
                isDisabled={editor.isSending}
                onPress={() => editor.removeItem(item.draft)}
              />
            )
          }
        />
        <DraftPicture key={item.draft.uri} draft={item.draft} isPaused={editor.isSending} />
        <View
          pointerEvents={editor.isSending ? "none" : "auto"}
          style={[styles.controls, { paddingBottom: bottomInset }]}
        >
          {isMultiple && (
            <DraftStrip
              drafts={drafts}
              selectedIndex={selectedIndex}
              onSelect={setRequestedIndex}
            />
          )}
          {gifCount < drafts.length && (
            <ViewOnceSwitch
              isOn={editor.isViewOnce}
              hasGif={gifCount > 0}
              onChange={editor.setIsViewOnce}
            />
          )}
          <CaptionBar
            caption={item.caption}
            isSending={editor.isSending}
            onChange={(caption) => editor.setCaption(item.draft, caption)}
            onSend={editor.sendItems}
          />
        </View>
      </KeyboardAvoidingView>
      {editor.job.isRunning && drafts.some(({ type }) => type === "video") && (
        <ProgressSheet
          title={t("attachments.preview.compressing")}
          message={t("attachments.preview.compressingMessage")}
          fraction={editor.job.progress ?? 0}
          onCancel={editor.job.cancelJob}
        />
      )}
    </ThemeContext>
  )
}

const { spacing } = darkTheme

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: fixedColors.mediaBackground },
  controls: { gap: spacing.md, paddingTop: spacing.md },
})
