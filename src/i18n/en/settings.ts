export const settings = {
  plans: { free: 'Free', solo: 'Solo', family: 'Family' },
  about: 'About',
  disclaimer: 'Disclaimer',
  disclaimerHint: 'What Pawlantern can and can’t do',
  emergency: 'Emergency help',
  emergencyHint: 'Vets, poison lines and first aid',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    confirm: 'Yes, sign out',
    message: 'Your pets’ history stays in your account and is removed from this phone.',
  },
} as const;
