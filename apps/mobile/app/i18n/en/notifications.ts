export const notifications = {
  newMessage: "New message",
  channelName: "Messages",
  title: "Notifications",
  description: "Says only “New message”, and can arrive hours late",
  turnOn: "Turn on",
  offer: {
    title: "Know when someone writes?",
    message:
      "A notification says only “New message”. Your phone checks now and then, so it can arrive late.",
  },
  exposure: {
    title: "Notifications can give you away",
    message:
      "Your phone shows Alcove’s real name on them, even under a disguise, and a decoy vault has no message to explain one.",
    confirmLabel: "Turn on anyway",
  },
  denied: {
    title: "Notifications are blocked",
    message: "Allow notifications for Alcove in your phone’s settings, then turn them on here.",
  },
} as const
