import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { TextInputProps } from "react-native"

import { TextField } from "@/components/TextField"
import { MAX_NAME_LENGTH } from "@/core/chat/limits"

export function DisplayNameField(props: TextInputProps): ReactElement {
  const { t } = useTranslation()

  return (
    <TextField
      label={t("chat.displayName.label")}
      hint={t("chat.displayName.hint")}
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      {...props}
    />
  )
}
