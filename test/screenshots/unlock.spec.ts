import { captureState } from "./captureState"
import { test } from "../browser/support/BrowserDevice"

test("onboarding and lock", async ({ device }) => {
  await device.completeOnboarding()
  await captureState(device, "unlock/home")
  await device.pressButton("Lock")
  await device.enterPin("9999", "Unlock")
  await device.getText(/Wrong PIN/).waitFor()
  await captureState(device, "unlock/wrong-pin")
})
