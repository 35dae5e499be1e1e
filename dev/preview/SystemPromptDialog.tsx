import { type ReactElement, useState } from "react"
import { useStore } from "zustand"

import type { BrowserPromptHandler, OpenPrompt } from "./services/BrowserPromptHandler"

/** Stands in for the phone's own pickers and consent dialogs. */
export function SystemPromptDialog({
  promptHandler,
}: {
  promptHandler: BrowserPromptHandler
}): ReactElement | null {
  const { prompt } = useStore(promptHandler.store)
  return prompt && <PromptContent key={prompt.name} prompt={prompt} />
}

function PromptContent({ prompt }: { prompt: OpenPrompt }): ReactElement {
  const { title, options, isMultiple, submitAnswer } = prompt
  const [selectedIds, setSelectedIds] = useState<string[]>([])

  function chooseOption(id: string): void {
    if (!isMultiple) submitAnswer([id])
    else if (selectedIds.includes(id))
      setSelectedIds(selectedIds.filter((otherId) => otherId !== id))
    else setSelectedIds([...selectedIds, id])
  }

  return (
    <div role="dialog" aria-label="System prompt" className="tool system-prompt">
      <h2>{title}</h2>
      <div className="options">
        {options.map(({ id, label, imageUri }) => (
          <button key={id} aria-pressed={selectedIds.includes(id)} onClick={() => chooseOption(id)}>
            {imageUri ? <img src={imageUri} alt={label} /> : label}
          </button>
        ))}
      </div>
      {isMultiple && <button onClick={() => submitAnswer(selectedIds)}>Done</button>}
      <button onClick={() => submitAnswer([])}>Cancel</button>
    </div>
  )
}
