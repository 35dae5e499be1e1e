import {
  AndroidImportance,
  AndroidNotificationVisibility,
  dismissAllNotificationsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications"
import { Platform } from "react-native"

import { i18n } from "@/i18n/i18n"
import type { Notifications } from "@/services/notifications"

const CHANNEL_ID = "messages"
const NOTIFICATION_ID = "new-message"

/** No foreground handler is set, so the library shows nothing while the app is on screen. */
export const nativeNotifications: Notifications = {
  dismissAll: dismissAllNotificationsAsync,

  async requestAccess() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === "android") await createChannel()
    const { granted } = await requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    })
    return granted
  },

  async showNewMessage() {
    // A restored vault can have notifications on without `requestAccess` having run on this phone.
    if (Platform.OS === "android") await createChannel()
    await scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title: i18n.t("notifications.newMessage"), sound: true },
      trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
    })
  },
}

async function createChannel(): Promise<void> {
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t("notifications.channelName"),
    importance: AndroidImportance.DEFAULT,
    lockscreenVisibility: AndroidNotificationVisibility.SECRET,
    showBadge: false,
  })
}
