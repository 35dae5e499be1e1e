export const backup = {
  title: "Backup",
  backUpNow: "Back up now",
  pinReason: "This PIN will lock your backup.",
  dateAndSize: "{{date}} · {{size}}",
  completed: "Backup complete",
  previousRemains: "Backed up, but the older backup is still there. Your next backup removes it.",
  footnote:
    "Your backup is encrypted before it leaves this phone. To restore it you’ll need the PIN it was made with.",
  footnoteWithKey:
    "Your backup is encrypted before it leaves this phone. To restore a new one you’ll need the PIN it was made with and your recovery key.",
  status: {
    notConfigured: {
      title: "Keep a copy safe",
      message: "Google Drive isn’t set up in this version. You can save your backup as a file.",
    },
    signedOut: {
      title: "Keep a copy safe",
      message: "If you lose this phone, a backup brings back your albums, contacts and chats.",
    },
    noBackup: {
      title: "No backup yet",
      message: "Your albums, contacts and chats are only on this phone.",
    },
    backedUp: {
      title: "Backed up",
      message: "Backups aren’t automatic. Back up again after you add something.",
    },
    missing: {
      title: "Backup not found",
      message: "Your last backup isn’t in this Google account. Back up now to make a new one.",
    },
  },
  transfer: {
    backingUp: "Backing up…",
    savingFile: "Making your file…",
    restoring: "Restoring…",
    preparing: "Getting ready",
    finishing: "Finishing up",
    progress: "{{completed}} of {{total}}",
    progressWithEstimate: "{{completed}} of {{total}} · {{remaining}} left",
    keepOpen: "Keep Alcove open until this finishes.",
    stop: {
      title: "Stop and leave?",
      message: "Nothing in your vault or your backups is changed.",
      confirm: "Stop",
      cancel: "Keep going",
    },
  },
  drive: {
    title: "Google Drive",
    connect: "Connect Google Drive",
    connected: "Connected",
    connectedToast: "Google Drive connected",
    signOut: {
      title: "Sign out of Google Drive?",
      message: "Any backup stays in your Drive. Connect again to update, restore or delete it.",
      confirm: "Sign out",
    },
  },
  lastBackup: { title: "Last backup", never: "Never" },
  file: { title: "Save as a file", lastSaved: "Last made {{date}}" },
  deletion: {
    row: "Delete backup",
    title: "Delete your backup?",
    message:
      "The backup from {{date}} is removed from Google Drive for good. Everything on this phone stays.",
    done: "Backup deleted",
  },
  earlierPin: {
    title: "Your last backup needs your earlier PIN",
    message: "You changed your PIN after making it. Back up again to use the new one.",
  },
  keyAdded: {
    title: "Your last backup has no recovery key",
    message: "It still opens with the PIN alone. Back up again to protect it with your key.",
  },
  keyRemoved: {
    title: "Your last backup needs your earlier recovery key",
    message: "Keep that key until you have backed up again.",
  },
  recoveryKey: {
    title: "Recovery key",
    pinReason: "To see or change your recovery key.",
    offer: {
      title: "Add a recovery key?",
      message: "Anyone who gets your backup could try every PIN. A recovery key stops that.",
      warning:
        "Restoring takes your PIN and the key. If you lose the key, no one can open the backup.",
      create: "Create recovery key",
      decline: "Use my PIN only",
    },
    display: {
      title: "Write this down",
      message: "Keep it off this phone, on paper or in a password manager.",
      savedTitle: "Your recovery key",
      savedMessage: "New backups need this key and your PIN.",
      footnote: "When you restore, enter your PIN, then choose “Enter recovery key”.",
      next: "I’ve saved it",
    },
    entry: {
      confirmMessage: "Type your key back, so you know that your copy is right.",
      restoreMessage: "Enter the key that you saved when you set up this backup.",
      label: "Your key",
      placeholder: "XXXX XXXX XXXX XXXX\nXXXX XXXX XXXX XXXX",
      hint: "Capitals, spaces and dashes don’t matter.",
      paste: "Paste",
      wrongLength: "A key has {{expectedCount}} letters and digits. This has {{characterCount}}.",
      mistyped: "There’s a typo in this key. Check each group.",
      otherKey: "That’s a different recovery key. Go back to see the new one.",
      cannotDecrypt: "Cannot decrypt backup. The key has no typos, so check the PIN too.",
    },
    turnOff: {
      action: "Turn off recovery key",
      title: "Turn off your recovery key?",
      message: "New backups will open with your PIN alone. Earlier ones still need this key.",
      confirm: "Turn off",
    },
  },
  restore: {
    title: "Restore",
    source: {
      title: "Bring it all back",
      message: "Your albums, contacts and chats return as they were when you backed up.",
      drive: "From Google Drive",
      file: "From a file",
      notConfigured: "Google Drive isn’t set up in this version.",
    },
    pin: {
      title: "Enter the backup’s PIN",
      message: "The one you had when you made it.",
    },
    noMatch: {
      title: "Cannot decrypt backup",
      drive:
        "Nothing in this Google account opens with that PIN alone. Check the PIN, or add your recovery key if you made one.",
      file: "This file needs the PIN and the recovery key that you had when you made it.",
      retry: "Try another PIN",
      enterKey: "Enter recovery key",
    },
    review: {
      title_one: "Backup found",
      title_other: "{{count}} backups found",
      choose: "Choose the one to bring back.",
      action: "Restore this backup",
      heading: "Good to know",
      archivePin: { title: "Same PIN", description: "The backup’s PIN opens your vault." },
      currentPin: { title: "Your PIN stays", description: "Keep using the one you have now." },
      chats: { title: "Chats move here", description: "Any other phone stops getting them." },
      settings: {
        title: "Two settings to turn on",
        description: "Notifications and fingerprint or face unlock are off after a restore.",
      },
    },
    replace: {
      title: "Replace this vault?",
      message:
        "{{content}} on this phone will be replaced by the backup from {{date}}. Anything that isn’t in it is lost for good.",
      confirm: "Replace vault",
      pinReason: "The one that opens this vault now.",
    },
    done: "Restored your backup from {{date}}",
  },
  failures: {
    offline: {
      title: "Can’t reach Google Drive",
      message: "Nothing was changed. Check your connection, then try again.",
    },
    unavailable: {
      title: "Google Drive is busy",
      message: "Nothing was changed. Try again in a few minutes.",
    },
    refused: {
      title: "Google Drive turned this down",
      message: "Nothing was changed. Try again, or use another Google account.",
    },
    signedOut: {
      title: "Connect Google Drive again",
      message: "Alcove has no access to your Drive. Sign in, and allow it to keep its own data.",
    },
    quotaExceeded: {
      title: "Your Google Drive is full",
      message:
        "A new backup has to fit before the old one is removed. Free up space in Drive, then try again.",
    },
    archiveMissing: {
      title: "That backup isn’t there",
      message: "It was already deleted or replaced, or it’s in another Google account.",
    },
    notArchive: {
      title: "That isn’t an Alcove backup",
      message: "Choose the file whose name ends in .alcove.",
    },
    truncated: {
      title: "This backup is incomplete",
      message: "Its end is missing, so nothing was restored. Copy or download it again.",
    },
    damaged: {
      title: "This backup is damaged",
      message: "It has changed since it was made, so nothing was restored. Try another copy.",
    },
    newerVersion: {
      title: "This backup needs a newer Alcove",
      message: "It was made with a later version. Update the app, then try again.",
    },
    noSpace: {
      title: "Not enough space on this phone",
      message: "Nothing was changed. Free up {{size}}, then try again.",
    },
  },
} as const
