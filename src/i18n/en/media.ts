export const media = {
  sources: { camera: 'Take a photo', library: 'Choose from photos', document: 'Choose a file' },
  cameraDenied: {
    title: 'The camera is turned off for Pawlantern',
    message: 'Allow camera access in Settings, or choose a photo you already have.',
    confirm: 'Open Settings',
  },
  tooLarge: {
    title_one: 'That file is too large',
    title_other: 'Those files are too large',
    size: '“{{name}}” is {{megabytes}} MB.',
    advice: 'The limit is {{limit}} MB. Try a smaller copy, or take a photo of each page.',
    dismiss: 'OK',
  },
  tooMany_one: 'There was room for 1 file, so only the first was added.',
  tooMany_other: 'There was room for {{count}} files, so only the first {{count}} were added.',
  pickFailed: 'That file couldn’t be opened. Try another one.',
} as const;
