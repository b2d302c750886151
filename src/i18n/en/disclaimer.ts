export const disclaimer = {
  title: 'Disclaimer',
  headline: 'A companion, not a veterinarian',
  summary:
    'Pawlantern is a wellness companion. It doesn’t diagnose or treat, and it doesn’t replace a licensed veterinarian.',
  points: {
    emergency: {
      title: 'In an emergency, go to a vet',
      text: 'Don’t wait for an answer here. If your pet seems worse than Pawlantern says, trust what you see.',
    },
    limits: {
      title: 'Answers can be wrong',
      text: 'They’re automated, and based only on what you share. Nobody has examined your pet, and no veterinarian has reviewed the guidance.',
    },
    medicine: {
      title: 'Medicine is your vet’s call',
      text: 'Pawlantern never gives doses. Ask your vet before you start, stop or change any medicine.',
    },
    sources: {
      title: 'You can check the sources',
      text: 'Numbered sources point to veterinary literature or your pet’s own records. An answer without one is labeled “General guidance”.',
    },
    species: {
      title: 'Dogs and cats only',
      text: 'Advice meant for them can harm other animals.',
    },
  },
} as const;
