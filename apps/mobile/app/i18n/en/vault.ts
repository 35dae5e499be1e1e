export const vault = {
  itemCount_one: "{{count, number}} item",
  itemCount_other: "{{count, number}} items",
  position: "{{position, number}} of {{total, number}}",
  preparing: "Getting ready",
  showMore: "Show more",
  gifBadge: "GIF",
  lockVault: "Lock vault",

  home: {
    albums: "Albums",
    emptyTitle: "Nothing hidden yet",
    emptyMessage: "Photos and videos you add are encrypted and kept on this phone.",
    defaultAlbumName: "My photos",
  },

  album: {
    summary_zero: "No items",
    summary_one: "1 item · {{size}}",
    summary_other: "{{count, number}} items · {{size}}",
    new: "New album",
    create: "Create",
    rename: "Rename album",
    delete: "Delete album",
    nameLabel: "Album name",
    nameError: {
      empty: "Give the album a name.",
      tooLong: "Use {{maxLength}} characters or fewer.",
    },
    noneToChoose: "There’s no album to choose yet. Create one to continue.",
    emptyTitle: "This album is empty",
    emptyMessage: "Add photos and videos from your gallery or your files.",
    sort: "Sort by",
    sortOrder: { takenAt: "Date taken", addedAt: "Date added" },
    chooseCover: "Choose cover",
    chooseCoverHint: "Tap a photo or video",
    useAsCover: "Use as album cover",
    coverChanged: "Album cover changed",
    deleteTitle: "Delete “{{name}}”?",
    deleteMessage_zero: "This album is empty, so nothing else is deleted.",
    deleteMessage_one:
      "Its item moves to Recently deleted, and is erased for good after {{dayCount}} days.",
    deleteMessage_other:
      "Its {{count, number}} items move to Recently deleted, and are erased for good after {{dayCount}} days.",
    deleted: "Album deleted",
  },

  selection: {
    select: "Select",
    title_zero: "Select items",
    title_one: "{{count, number}} selected",
    title_other: "{{count, number}} selected",
    selectAll: "Select all",
    clear: "Clear",
  },

  add: {
    title: "Add photos and videos",
    fromGallery: "From gallery",
    fromGalleryHint: "Hide them, then delete the originals",
    fromFiles: "From files",
    fromFilesHint: "Keep an encrypted copy of a file",
    progressTitle: "Hiding your items",
    fetching: "Fetching your selection",
    addedFromFiles_one: "1 item added. The original is still in your files.",
    addedFromFiles_other: "{{count, number}} items added. The originals are still in your files.",
    noSpaceTitle: "Not enough free space",
    noSpaceMessage:
      "Free up {{size}} on this phone, or add fewer items at a time. Nothing was added or deleted.",
    failedTitle_one: "1 item wasn’t hidden",
    failedTitle_other: "{{count, number}} items weren’t hidden",
    failedMessage_zero: "Nothing was added or deleted.",
    failedMessage_one:
      "The other item is safe in your vault. What’s listed here stays where it was.",
    failedMessage_other:
      "The other {{count, number}} are safe in your vault. What’s listed here stays where it was.",
    failure: {
      tooLarge: "Larger than the 2 GB limit",
      unreadable: "Couldn’t be read",
      unsupported: "Not a photo or video",
      noSpace: "The phone ran out of space",
      writeFailed: "Couldn’t be saved. Try adding it again.",
    },
    discarded_one: "The vault locked before your file was added. Please add it again.",
    discarded_other:
      "The vault locked before {{count, number}} files were added. Please add them again.",
    resumeTitle: "Continue hiding?",
    resumeMessage_one: "The vault locked before the last item was hidden.",
    resumeMessage_other: "The vault locked with {{count, number}} items still to hide.",
  },

  access: {
    title: "Allow access to your photos",
    add: "Access is needed to copy the photos and videos you choose into your vault, and to delete the originals when you say so.",
    unhide: "Access is needed to put items back in your gallery. They stay in your vault for now.",
    deleteOriginals: "Access is needed to delete the originals from your gallery.",
  },

  gallery: {
    title: "Gallery",
    hint: "Tap or slide to pick",
    all: "All",
    hide_one: "Hide 1 item",
    hide_other: "Hide {{count, number}} items",
    emptyTitle: "No photos or videos",
    emptyMessage: "There’s nothing here to hide. You can still add from your files.",
    limitedTitle: "Access is limited",
    limitedMessage: "You can hide only the photos and videos you’ve allowed here.",
    chooseMore: "Choose more",
  },

  originals: {
    title_one: "1 item is safe in your vault",
    title_other: "{{count, number}} items are safe in your vault",
    message_one: "The original is still in your gallery. Delete it to finish hiding.",
    message_other: "The originals are still in your gallery. Delete them to finish hiding.",
    verified: {
      import: "Every copy was read back and checked",
      notice: "Each copy is checked again before its original is deleted",
    },
    duplicates_one: "1 was already in your vault, so it wasn’t added twice",
    duplicates_other: "{{count, number}} were already in your vault, so they weren’t added twice",
    editHistory:
      "Anything you’ve edited is kept in one version. Its edit history goes with the original.",
    extraContent_one:
      "1 is a Live Photo or has a camera effect. Its motion or effect settings aren’t in the vault, and are lost with the original.",
    extraContent_other:
      "{{count, number}} are Live Photos or have camera effects. Their motion or effect settings aren’t in the vault, and are lost with the originals.",
    delete_one: "Delete original",
    delete_other: "Delete originals",
    keep_one: "Keep it",
    keep_other: "Keep them",
    stopReminding: "Keep and stop reminding me",
    noticeTitle_one: "1 original is still in your gallery",
    noticeTitle_other: "{{count, number}} originals are still in your gallery",
    noticeAction: "Review and finish hiding",
    checking: "Checking your copies",
    deletedTitle_one: "Original deleted",
    deletedTitle_other: "{{count, number}} originals deleted",
    deletedMessage: "Copies can outlast the gallery in two places. Check both to be sure.",
    systemTrash: "Your gallery’s own trash",
    systemTrashHint:
      "Recently Deleted or Trash can keep items for 30 days or more. Empty it in your gallery app.",
    cloud: "Cloud copies",
    cloudHint: "Google Photos, iCloud or another backup may hold its own copy.",
    remainingMessage: "Anyone who opens your gallery can still see what’s listed here.",
    failure: {
      refused: "Deleting wasn’t allowed",
      ignored: "Your phone didn’t delete it. Delete it in your gallery app.",
      different: "Changed since you hid it. Add it again to hide the new version.",
      damaged: "The vault’s copy is damaged. Add it again.",
      unreadable: "Couldn’t be compared with the vault’s copy",
      missing: "Outside the photos this app may access",
      unidentified: "Your phone didn’t say which one it is. Delete it in your gallery app.",
    },
  },

  move: {
    action: "Move",
    title: "Move to",
    done_one: "Moved to {{name}}",
    done_other: "{{count, number}} items moved to {{name}}",
  },

  unhide: {
    action: "Unhide",
    title_one: "Unhide this item?",
    title_other: "Unhide {{count, number}} items?",
    message_one:
      "It leaves your vault and goes back to your gallery, where other people and apps can see it.",
    message_other:
      "They leave your vault and go back to your gallery, where other people and apps can see them.",
    progressTitle: "Moving to your gallery",
    done_one: "1 item is back in your gallery",
    done_other: "{{count, number}} items are back in your gallery",
    failedTitle_one: "1 item is still in your vault",
    failedTitle_other: "{{count, number}} items are still in your vault",
    failedMessage_zero: "Nothing was moved to your gallery.",
    failedMessage_one: "The other item is back in your gallery.",
    failedMessage_other: "The other {{count, number}} are back in your gallery.",
    failure: {
      damaged: "Damaged, so it can’t be opened",
      noSpace: "Not enough free space on this phone",
      rejected: "Your gallery didn’t accept it",
    },
  },

  trash: {
    title: "Recently deleted",
    hint: "Items are erased for good after {{dayCount}} days.",
    emptyTitle: "Nothing deleted",
    emptyMessage:
      "Deleted items stay here, encrypted, for {{dayCount}} days in case you want them back.",
    remainingDays_one: "1 day",
    remainingDays_other: "{{count}} days",
    confirmTitle_one: "Delete this item?",
    confirmTitle_other: "Delete {{count, number}} items?",
    confirmMessage_one:
      "It moves to Recently deleted, and is erased for good after {{dayCount}} days.",
    confirmMessage_other:
      "They move to Recently deleted, and are erased for good after {{dayCount}} days.",
    done_one: "1 item deleted",
    done_other: "{{count, number}} items deleted",
    restore: { selected: "Restore", all: "Restore all" },
    restored_one: "1 item restored",
    restored_other: "{{count, number}} items restored",
    purge: { selected: "Delete now", all: "Delete all now" },
    purgeTitle_one: "Erase this item for good?",
    purgeTitle_other: "Erase {{count, number}} items for good?",
    purgeMessage: "This can’t be undone.",
    purged_one: "1 item erased",
    purged_other: "{{count, number}} items erased",
  },

  viewer: {
    next: "Next item",
    previous: "Previous item",
    damaged: {
      title: "This item is damaged",
      message: "Its encrypted file can’t be read. Your other items aren’t affected.",
    },
    unsupportedPhoto: {
      title: "Can’t show this photo",
      message: "This phone can’t display its format. The file itself is unchanged.",
    },
    unsupportedVideo: {
      title: "Can’t play this video",
      message: "This phone can’t play its format. The file itself is unchanged.",
    },
    noSpace: {
      title: "Not enough free space",
      message: "Free up {{size}} to play this video.",
    },
  },

  details: {
    title: "Details",
    takenAt: "Taken",
    addedAt: "Added",
    dimensions: "Dimensions",
    duration: "Length",
    size: "Size",
    originalRemains: "The original is still in your gallery",
  },

  player: {
    play: "Play",
    pause: "Pause",
    mute: "Mute",
    unmute: "Unmute",
    position: "Playback position",
  },
} as const
