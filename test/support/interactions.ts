import { act, fireEvent, screen } from "@testing-library/react-native"

import type { RouteParams } from "@/navigators/stack"
import { REAL_PIN } from "@dev/testPins"

/** Waits for an enabled button named `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl("button", name)
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false, busy: false })
  await act(async () => fireEvent.press(control))
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text)
}

export async function enterPin(pin: string, submitLabel = "Continue"): Promise<void> {
  await screen.findByRole("button", { name: submitLabel, busy: false })
  for (const digit of pin) await pressButton(digit)
  await pressButton(submitLabel)
}

export async function enterNewPin(pin: string): Promise<void> {
  await enterPin(pin)
  await screen.findByText("Enter it again")
  await enterPin(pin)
}

export async function unlockWithPin(pin = REAL_PIN): Promise<void> {
  await enterPin(pin, "Unlock")
  await screen.findByRole("button", { name: "Lock" })
}

/** Opens a route directly, for a test whose subject is not the way there. */
export async function navigateToRoute<Name extends keyof RouteParams>(
  name: Name,
  params?: RouteParams[Name],
): Promise<void> {
  const [route] = screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation)
  await act(async () => route.props.navigation.navigate(name, params))
}
