export const chat = {
  unnamedContact: "New contact",
  you: "You",
  verified: "Verified",
  typing: "typing…",
  unread: "{{count}} unread",

  list: {
    overline: "End-to-end encrypted",
    empty: { title: "No chats yet", message: "Invite someone with a code." },
    draft: "Draft: {{text}}",
    notSent: "Not sent: {{text}}",
    ownMessage: "You: {{text}}",
    noMessages: "Say hello",
    ended: "This chat has ended",
    tileEmpty: "None yet",
    tileCount_one: "{{count}} chat",
    tileCount_other: "{{count}} chats",
  },

  connection: {
    connecting: "Connecting…",
    offline: "Offline. Messages will send later.",
    unconfigured: {
      title: "Chats aren’t available",
      message:
        "This copy of Alcove was built without a chat server. Everything else in your vault works.",
    },
    moved: {
      title: "Your chats have moved",
      message:
        "A backup was restored on another phone, so new messages go there. You can still read what is here.",
    },
    revoked: {
      title: "This phone can’t chat anymore",
      message: "The chat server no longer accepts it. You can still read what is here.",
    },
    startOver: "Start over",
    startOverTitle: "Start over on this phone?",
    startOverMessage:
      "Your chats stay here to read, but you’ll need a new code to write to each person again.",
  },

  relayFailure: {
    offline: {
      title: "You’re offline",
      message: "The chat server can’t be reached. Check your connection and try again.",
    },
    rateLimited: { title: "Too many tries", message: "Wait a few minutes, then try again." },
    moved: {
      title: "Your chats have moved",
      message: "They’re on another phone now. Choose Start over in Chats to use this one.",
    },
    revoked: {
      title: "This phone can’t chat anymore",
      message: "Choose Start over in Chats, then try again.",
    },
  },

  displayName: { label: "Your name (optional)", hint: "Only the person you connect with sees it." },

  invite: {
    title: "Invite",
    introTitle: "One code, one person",
    introMessage:
      "Nobody can search for you. Give a code to someone you trust, and your chat opens when they enter it.",
    create: "Create code",
    newCode: "New code",
    qrCode: "QR code of the invite",
    worksOnce: "Works once · expires in {{duration}}",
    expiresIn: "Expires in {{duration}}",
    hours_one: "{{count}} hour",
    hours_other: "{{count}} hours",
    minutes_one: "{{count}} minute",
    minutes_other: "{{count}} minutes",
    share: "Share",
    shareText:
      "Let’s talk privately on Alcove. Enter this one-time code in Chats: {{code}}\n\n{{url}}",
    copied: "Code copied",
    openCodes: "Open codes",
    otherOpenCodes: "Other open codes",
    revoke: "Revoke",
    revokeCode: "Revoke {{code}}",
    revokeShown: "Revoke this code",
    revokeTitle: "Revoke {{code}}?",
    revokeMessage: "Anyone you gave it to will need a new code to reach you.",
    revoked: "Code revoked",
    alreadyUsed: "Someone has already used this code. Their chat will appear in Chats.",
    limit: {
      title: "You have {{count}} open codes",
      message: "That’s the most at one time. Revoke one, or wait until one is used or expires.",
    },
  },

  enterCode: {
    title: "Enter code",
    intro: "Type the code you were given, or paste the whole invitation.",
    linkIntro: "You opened an invitation. Connect only if you know who sent it.",
    label: "Invite code",
    placeholder: "XXXXX-XXXXX",
    paste: "Paste",
    emptyClipboard: "There’s no code on your clipboard. Copy the invitation first.",
    connect: "Connect",
    errors: {
      malformed: "A code has 10 letters and digits, like 7KQ4M-X9T2D.",
      invalid: "Code not recognized. Check it, or ask for a new one.",
      expired: "Code expired. Codes last 24 hours, so ask for a new one.",
      used: "Code already used. Each code works once, so ask for a new one.",
      ownCode: "That’s your own code. Give it to the person you want to chat with.",
    },
  },

  conversation: {
    online: "online",
    lastSeen: "last seen {{time}}",
    lastSeenYesterday: "last seen yesterday",
    empty: {
      title: "Say hello",
      message: "Only you and {{name}} can read what you send here.",
    },
    intro: "End-to-end encrypted. Only the two of you can read this chat.",
    unreadMarker_one: "{{count}} unread message",
    unreadMarker_other: "{{count}} unread messages",
    newMessages_one: "New message",
    newMessages_other: "{{count}} new messages",
    jumpToLatest_zero: "Jump to latest",
    jumpToLatest: "Jump to latest, {{count}} unread",
    ended: {
      title: "This chat has ended",
      message: "You can still read it. To write again, connect with a new code.",
    },
  },

  composer: {
    label: "Message",
    send: "Send",
    saveEdit: "Save edit",
    replyingTo: { in: "Replying to {{name}}", out: "Replying to yourself" },
    editing: "Editing message",
    editExpired: "A message can only be edited for 15 minutes.",
    cancel: { reply: "Cancel reply", edit: "Cancel edit" },
    tooLong_one: "This message is {{count}} character too long.",
    tooLong_other: "This message is {{count}} characters too long.",
  },

  message: {
    summary: "{{name}}: {{text}}",
    deleted: "Message deleted",
    edited: "Edited",
    missingQuote: "Message no longer available",
    showQuote: "Go to the quoted message",
    quoteSummary: "In reply to {{text}}",
    reactionSummary: "{{name}} reacted {{emoji}}",
    notSentRetry: "Not sent. Retry",
    types: { photo: "Photo", video: "Video", gif: "GIF", voice: "Voice note" },
    viewOnce: { photo: "View-once photo", video: "View-once video" },
    states: {
      queued: "Waiting to send",
      sent: "Sent",
      delivered: "Delivered",
      read: "Read",
      failed: "Not sent",
    },
    safetyNumberChanged: "Safety number changed",
    systemEvents: {
      peerKeyChanged: "Your safety number with {{name}} changed. Tap to compare it again.",
      ownKeyChanged: "You reset your chat keys. Tap to compare the new safety number.",
    },
  },

  menu: {
    title: "Message options",
    reactWith: "React with {{emoji}}",
    removeReaction: "Remove {{emoji}}",
    actions: {
      retry: "Retry",
      reply: "Reply",
      react: "React",
      edit: "Edit",
      copy: "Copy",
      save: "Save to album",
      deleteForEveryone: "Delete for everyone",
      deleteForMe: "Delete for me",
    },
    deleteForEveryone: {
      title: "Delete for everyone?",
      message: "This message will be erased from your phone and from {{name}}’s.",
    },
    deleteForMe: {
      title: "Delete for me?",
      message: "This message will be erased from your phone. {{name}} keeps any copy they have.",
    },
    notAllowed: "It’s too late to change this message.",
  },

  link: {
    title: "Open this link?",
    message: "{{url}}\n\nIt opens outside Alcove, and may stay in your browser’s history.",
    open: "Open link",
    openUrl: "Open {{url}}",
    failed: "No app on this phone can open the link.",
  },

  details: {
    title: "Contact details",
    connectedOn: "Connected on {{date}}",
    safetyNumber: "Safety number",
    safetyNumberHint: "If {{name}} sees the same number, no one is listening in.",
    markVerified: "Mark verified",
    renameTitle: "Rename contact",
    nameLabel: "Name",
    nameEmpty: "Enter a name.",
    nameTooLong: "Use {{count}} characters or fewer.",
    remove: "Remove",
    removeTitle: "Remove {{name}}?",
    removeMessage:
      "This chat and everything in it will be erased from your phone, and {{name}} won’t be able to write to you.",
    removed: "{{name}} was removed",
    report: "Report",
    reportTitle: "Report {{name}}?",
    reportMessage:
      "Only the reason is sent, never your messages. The contact is removed, and this chat is erased from your phone.",
    reportSubmit: "Report and remove",
    reported: "{{name}} was reported and removed",
    reasons: {
      spam: "Spam or scam",
      harassment: "Harassment or threats",
      impersonation: "Pretending to be someone else",
      illegalContent: "Illegal content",
      other: "Something else",
    },
  },

  settings: {
    footnote: "Privacy works both ways: what you hide from others, you don’t see of theirs.",
    sendReadReceipts: "Read receipts",
    sendTyping: "Typing indicator",
    sharePresence: "Online and last seen",
    resetKeys: "Reset chat keys",
    resetTitle: "Reset chat keys?",
    resetMessage:
      "New keys will protect your chats, and your messages stay. Every safety number changes, so each contact needs verifying again.",
    resetConfirm: "Reset keys",
    resetDone: "Chat keys were reset",
  },
} as const
