export const petProfile = {
  title: 'Pet profile',
  edit: 'Edit {{name}}’s details',
  details: 'Details',
  species: 'Species',
  notSet: 'Not set',
  noneAdded: 'None added',
  health: 'Health',
  history: 'Open Pawfolio',
  historyHint: 'Weight, symptoms and records',
  missing: {
    title: 'This pet isn’t here',
    message: 'The profile has been deleted.',
    action: 'Go back',
  },
  photo: {
    title: '{{name}}’s photo',
    add: 'Add a photo of {{name}}',
    change: 'Change {{name}}’s photo',
    remove: 'Remove photo',
    saving: 'Saving the photo',
  },
  summary: {
    title: 'Summary for the vet',
    hint: 'A PDF to send or print',
    preparing: 'Preparing the summary…',
    fileName: '{{name}} vet summary {{date}}',
  },
  archive: {
    action: 'Archive {{name}}',
    hint: 'Stops reminders and keeps the history',
    title: 'Archive {{name}}?',
    message:
      'Reminders and check-ins will stop. {{name}}’s photos and history stay, for whenever you want to look back.\n\nIf you’ve had to say goodbye, we’re so sorry.',
    confirm: 'Archive',
    stopReminders: 'Stop {{name}}’s reminders',
    stopRemindersTitle: 'Stop {{name}}’s reminders?',
    stopRemindersConfirm: 'Stop reminders',
    stopRemindersHint: 'Medication reminders still notify you',
    notice: {
      owner: '{{name}}’s history is kept here for you. No reminders will be sent.',
      downgrade: '{{name}} was archived when your plan changed. Nothing has been deleted.',
    },
  },
  restore: {
    action: 'Restore {{name}}',
    hint: 'Turns chat and reminders back on',
    done: '{{name}} is active again.',
  },
  deletion: {
    action: 'Delete {{name}}',
    title: 'Delete {{name}} for good?',
    message:
      'This erases {{name}}’s profile, chats, records, photos, weights, health checks, food checks and reminders, on every device. It can’t be undone.',
    archiveInstead: 'To keep the history, archive {{name}} instead.',
    confirm: 'Delete for good',
    done: '{{name}}’s history has been deleted.',
  },
} as const;
