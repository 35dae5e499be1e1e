import { type ReactElement, useState } from "react"

import type { PromptOptions } from "@/hooks/useDialogs"

import { Button } from "../Button"
import { TextField } from "../TextField"
import { Sheet } from "./Sheet"

interface PromptSheetProps extends PromptOptions {
  onAnswer: (text: string | null) => void
}

export function PromptSheet({
  title,
  label,
  submitLabel,
  initialValue = "",
  getError,
  onAnswer,
}: PromptSheetProps): ReactElement {
  const [text, setText] = useState(initialValue)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const error = getError?.(text) ?? null

  function submitText(): void {
    setHasSubmitted(true)
    if (error === null) onAnswer(text)
  }

  return (
    <Sheet
      title={title}
      footer={<Button label={submitLabel} onPress={submitText} />}
      onDismiss={() => onAnswer(null)}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={label}
        defaultValue={initialValue}
        error={hasSubmitted ? error : null}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
    </Sheet>
  )
}
