import { MAX_OPEN_INVITES } from "@alcove/protocol"
import { expect } from "@playwright/test"

import { captureState } from "./captureState"
import { type BrowserDevice, test } from "../browser/support/BrowserDevice"
import { setOnline } from "../browser/support/chatFlows"

async function openChatsTab(device: BrowserDevice): Promise<void> {
  await device.completeOnboarding()
  await device.selectTab("Chats")
}

async function createCodes(device: BrowserDevice, codeCount: number): Promise<void> {
  for (let index = 0; index < codeCount; index++) {
    await device.pressButton("Create code")
    await device.pressButton("New code")
  }
}

test("invite", async ({ device }) => {
  await openChatsTab(device)
  await captureState(device, "chat/list-empty")
  await device.pressButton("Invite")
  await captureState(device, "chat/invite-form")
  await createCodes(device, 3)
  await device.pressButton(/Expires in/)
  await captureState(device, "chat/invite-code")
  await device.pressButton("New code")
  await createCodes(device, MAX_OPEN_INVITES - 3)
  await captureState(device, "chat/invite-limit")
})

test("enter code", async ({ device }) => {
  await openChatsTab(device)
  await device.pressButton("Enter code")
  await captureState(device, "chat/code-empty")
  await device.page.getByLabel("Invite code").fill("7kq4m x9t2d")
  await device.pressButton("Connect")
  await expect(device.getText(/Code not recognized/)).toBeVisible()
  await captureState(device, "chat/code-invalid")
  await setOnline(device, false)
  await device.pressButton("Connect")
  await expect(device.getText("You’re offline")).toBeVisible()
  await captureState(device, "chat/code-offline")
})

test("build without a relay", async ({ device }) => {
  await device.runOnDevice(({ services }) => (services.config.relayUrl = null))
  await openChatsTab(device)
  await captureState(device, "chat/list-no-relay")
})
