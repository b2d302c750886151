export const outbox = {
  queued: 'Pending',
  uploading: 'Uploading',
  notReadOffline: 'This hasn’t been read yet. It will send when you’re back online.',
  notRead: 'This hasn’t been read yet. It will send as soon as it can.',
  sendWithoutFiles: 'Send text only',
  discard: {
    action: 'Discard',
    title: 'Discard this message?',
    message: 'It hasn’t been answered, and it won’t be sent again.',
    confirm: 'Discard message',
    cancel: 'Keep it',
  },
  unsent: {
    messages_one: '{{count}} message hasn’t been sent yet.',
    messages_other: '{{count}} messages haven’t been sent yet.',
    completions_one: '{{count}} reminder you marked hasn’t been saved yet.',
    completions_other: '{{count}} reminders you marked haven’t been saved yet.',
    records_one: '{{count}} record hasn’t been uploaded yet.',
    records_other: '{{count}} records haven’t been uploaded yet.',
    consequence_one: 'If you sign out now, it will be lost.',
    consequence_other: 'If you sign out now, they will be lost.',
  },
} as const;
