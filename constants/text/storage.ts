export const storage = {
  recovery: {
    advice: 'What you can do',
    options: 'How would you like to go on?',
    otherOptions: 'If that does not help',
    openReadable: 'Open my other records',
    finishDeleting: 'Finish deleting',
    retryFailed: 'The problem is still there.',
    startEmpty: 'Start empty',
    startEmptyHint: 'Delete the records on this phone and begin again',
  },
  faults: {
    keyUnreadable: {
      title: 'Your records cannot be unlocked just now',
      message:
        'Your phone did not hand over the key that protects them. This usually passes, and nothing has been deleted.',
      advice:
        'Try again in a moment, or restart your phone. Please keep Sheaf installed, because removing it would delete your records.',
    },
    keyMissing: {
      title: 'The key to your records is not on this phone',
      message:
        'Your records are encrypted with a key that never leaves the phone that made it. It is missing after a move to a new phone or a reset. Nothing has been deleted.',
      advice:
        'A Sheaf backup brings your records back. If you still have your old phone, you can make one there in Settings.',
    },
    corrupt: {
      title: 'Your records are damaged',
      message: 'The file that holds them cannot be read. Nothing has been deleted.',
      advice:
        'Restart your phone and try again. If the file stays damaged, a Sheaf backup brings your records back.',
    },
    corruptAfterOpen: {
      title: 'Some of your records are damaged',
      message: 'Part of the file that holds them cannot be read. Nothing has been deleted.',
      advice:
        'Your other records may still open, so you can note down what is new since your last backup. This screen returns when Sheaf meets the damaged part.',
    },
    diskFull: {
      title: 'Your phone is out of space',
      message: 'Sheaf needs a little free space to open your records. Nothing has been deleted.',
      advice:
        'Remove a few videos, downloads or other apps, then try again. Please do not remove Sheaf or clear its storage, because that would delete your records.',
    },
    newerVersion: {
      title: 'Please update Sheaf',
      message: 'Your records were saved by a newer version of Sheaf. They have not been changed.',
      advice:
        'Install the latest version over this one. Please do not remove Sheaf first, because that would delete your records.',
    },
    encryptionUnavailable: {
      title: 'This copy of Sheaf cannot protect your records',
      message:
        'It was built without encryption, so it will not open or save any records. Nothing has been deleted.',
      advice:
        'Update Sheaf from your app store, or tell the person who gave you this copy that it lacks SQLCipher.',
    },
    deletionIncomplete: {
      title: 'Deleting has not finished',
      message: 'Your records can no longer be read, but some files or reminders are still on this phone.',
      advice: 'Finish now, or restart your phone. Sheaf carries on by itself the next time it opens.',
    },
    unknown: {
      title: 'Your records could not be opened',
      message: 'Something unexpected went wrong. Nothing has been deleted.',
      advice:
        'Try again, or restart your phone. Please keep Sheaf installed, because removing it would delete your records.',
    },
  },
  deleteAll: {
    title: 'Delete all data',
    hint: 'Erase everything Sheaf keeps on this phone',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'This erases every record, note, map and reminder on this phone, turns the lock off and signs you out. It cannot be undone.\n\nBackups you have made remain, in your account or wherever you saved them.',
    confirm: 'Delete everything',
    prompt: 'Confirm to delete all data',
    notConfirmed: 'Nothing was deleted, because Sheaf could not confirm that it is you.',
    progressTitle: 'Deleting your data',
    progressMessage: 'This takes a moment. If Sheaf closes, it finishes the next time it opens.',
  },
} as const;
