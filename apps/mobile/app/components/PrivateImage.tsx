import { Image, type ImageProps } from "expo-image"
import type { ReactElement } from "react"

export interface PrivateImageProps extends Pick<
  ImageProps,
  "style" | "contentFit" | "recyclingKey" | "onError" | "onLoad" | "allowDownscaling"
> {
  uri: string | undefined
  /** Leave it out when the surrounding control has the label. */
  label?: string
}

/**
 * The app's only image view. expo-image caches on disk by default, and its `placeholder` and
 * `useImage` always do, which would leave decrypted pictures outside the vault.
 */
export function PrivateImage({ uri, label = "", ...props }: PrivateImageProps): ReactElement {
  return (
    <Image accessibilityLabel={label} cachePolicy="none" source={uri ? { uri } : null} {...props} />
  )
}
