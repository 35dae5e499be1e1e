export const dataExport = {
  title: "Export",
  empty: {
    title: "Nothing to export yet",
    message: "Once your vault has photos, contacts or chats, you can take a copy of them out here.",
  },
  unencrypted: {
    title: "The zip is not encrypted",
    message:
      "Anyone who gets the file can open it without your PIN. Your vault keeps its own copy.",
  },
  albums: "Albums",
  allAlbums: "All albums",
  albumsNote: "Original files, one folder per album. Recently deleted items are left out.",
  other: "Contacts and chats",
  contacts: "Contacts",
  chats: "Chat transcripts",
  otherNote:
    "Contacts are saved as a vCard file, and chats as text with their media. View-once items are never included.",
  summary: "{{content}} · {{size}}",
  submit: "Export",
  submitWithSize: "Export about {{size}}",
  pinMessage: "To make an unencrypted copy.",
  running: "Making your zip…",
  noSpace: {
    title: "Not enough space",
    message: "Free up {{size}} on this phone, or export less at a time.",
  },
  ready: {
    title: "Your zip is ready",
    message: "{{size}}. Choose where it goes.",
    share: "Save or share",
  },
  shared: {
    title: "Check that it arrived",
    message:
      "Alcove can’t see where the zip went. Once it’s there, tap Done to remove the temporary copy from this phone.",
  },
  damaged: {
    title_one: "{{count}} file was left out",
    title_other: "{{count, number}} files were left out",
    message_one: "It’s damaged and couldn’t be read. Everything else is in the zip.",
    message_other: "They’re damaged and couldn’t be read. Everything else is in the zip.",
    more: "and {{count, number}} more",
  },
  leave: {
    title: "Leave without saving the zip?",
    message: "It will be removed from this phone. Your vault stays as it is.",
    confirmLabel: "Leave",
    cancelLabel: "Stay",
  },
  transcript: {
    attachedFile: "File: {{fileName}}",
    missingFile: "File not included",
  },
} as const
