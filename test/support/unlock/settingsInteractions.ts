import { act, screen } from "@testing-library/react-native"

import type { TestServices } from "../createTestServices"
import { pressButton, pressControl } from "../interactions"

export async function openSettingsRow(name: string | RegExp): Promise<void> {
  await pressControl("tab", "Settings")
  await pressButton(name)
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name })
}

export async function leaveAndReturn({ appLifecycle }: TestServices): Promise<void> {
  await act(async () => appLifecycle.setState("background"))
  await act(async () => appLifecycle.setState("active"))
}
