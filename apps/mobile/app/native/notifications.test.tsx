import { scheduleNotificationAsync, setNotificationChannelAsync } from "expo-notifications"
import { Platform } from "react-native"

import { nativeNotifications } from "./notifications"

jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}))

afterEach(() => jest.restoreAllMocks())

describe("nativeNotifications.showNewMessage", () => {
  it("shows no text but the title", async () => {
    await nativeNotifications.showNewMessage()

    const [{ content }] = jest.mocked(scheduleNotificationAsync).mock.lastCall
    expect(content).toEqual({ title: "New message", sound: true })
  })

  it("creates its Android channel when access was never requested", async () => {
    jest.replaceProperty(Platform, "OS", "android")

    await nativeNotifications.showNewMessage()

    expect(setNotificationChannelAsync).toHaveBeenCalledWith("messages", expect.anything())
  })
})
