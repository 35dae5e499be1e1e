import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { type EncryptedMediaFile, useDecryptedFile } from "@/hooks/useDecryptedFile"
import { formatBytes } from "@/i18n/formatQuantity"
import { fixedColors } from "@/theme/palette"

import { PrivateImage } from "../PrivateImage"
import { ProgressRing } from "../ProgressRing"
import { Text } from "../Text"
import { VideoPicture } from "./VideoPicture"
import type { VideoPlayback } from "./VideoPlayback"
import { ViewerMessage } from "./ViewerMessage"

const RING_SIZE = 64

interface EncryptedVideoProps {
  file: EncryptedMediaFile
  thumbnailUri: string | undefined
  playback: VideoPlayback
}

/** A `VideoPicture` of an encrypted file, whose plaintext exists only while this is mounted. */
export function EncryptedVideo({
  file,
  thumbnailUri,
  playback,
}: EncryptedVideoProps): ReactElement {
  const { t } = useTranslation()
  const state = useDecryptedFile(file)

  if (state.status === "failed") {
    return <ViewerMessage {...t("vault.viewer.damaged", { returnObjects: true })} />
  }
  if (state.status === "noSpace") {
    const size = formatBytes(state.missingBytes)
    return <ViewerMessage {...t("vault.viewer.noSpace", { returnObjects: true, size })} />
  }
  return (
    <View style={styles.container}>
      <PrivateImage uri={thumbnailUri} contentFit="contain" style={StyleSheet.absoluteFill} />
      {state.status === "ready" ? (
        <VideoPicture uri={state.uri} playback={playback} />
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t("common.loading")}
          style={styles.progress}
        >
          <ProgressRing fraction={state.percent / 100} size={RING_SIZE} color={fixedColors.onMedia}>
            <Text variant="small" maxFontSizeMultiplier={1.3}>{`${state.percent}%`}</Text>
          </ProgressRing>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center" },
  progress: { padding: 6, borderRadius: RING_SIZE, backgroundColor: fixedColors.mediaScrim },
})
