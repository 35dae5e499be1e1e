import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { PrivateImage } from "../PrivateImage"
import { ViewerMessage } from "./ViewerMessage"

export interface PhotoPictureProps {
  /** Undefined while the photo is being decrypted. */
  uri: string | undefined
  /** Shown until the photo is drawn. */
  thumbnailUri?: string
  label: string
}

/** Fills its parent with a photo at full resolution, so that it stays sharp when zoomed. */
export function PhotoPicture({ uri, thumbnailUri, label }: PhotoPictureProps): ReactElement {
  const { t } = useTranslation()
  const [loadedUri, setLoadedUri] = useState<string>()
  const [failedUri, setFailedUri] = useState<string>()
  const isLoaded = uri !== undefined && uri === loadedUri

  if (uri !== undefined && uri === failedUri) {
    return <ViewerMessage {...t("vault.viewer.unsupportedPhoto", { returnObjects: true })} />
  }
  return (
    <>
      {!isLoaded && (
        <PrivateImage uri={thumbnailUri} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
      {uri !== undefined && (
        <PrivateImage
          uri={uri}
          label={label}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={() => setLoadedUri(uri)}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  )
}
