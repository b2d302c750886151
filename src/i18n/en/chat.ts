export const chat = {
  composer: {
    label: 'Message',
    placeholder: 'Ask about {{name}}…',
    shortPlaceholder: 'Ask anything…',
    send: 'Send',
    tooLong:
      'Messages can be up to {{maximum, number}} characters. This one has {{length, number}}.',
  },
  intro: {
    title: 'How is {{name}} today?',
    message:
      'Describe what you’ve noticed or ask a question. I’ll tell you how urgent it is, and show my sources.',
    checkSymptom: 'Check a symptom',
    feedingQuestion: 'How much should I feed {{name}}?',
    vaccineQuestion: 'Which vaccines does {{name}} need?',
  },
  archived: '{{name}} is archived. You can read this history, but not add to it.',
  typing: 'Pawlantern is answering',
  triage: {
    emergency: { title: 'Emergency', badge: 'Emergency' },
    soon: { title: 'See a vet soon', badge: 'Vet soon' },
    wait: { title: 'Safe to wait', badge: 'Safe to wait', detail: 'Keep watch at home' },
  },
  sections: {
    firstAid: 'On the way',
    nextSteps: 'What to do now',
    goNow: 'Go now if',
    tellVet: 'Tell the vet',
  },
  triggerQuote: 'Because you said “{{quote}}”',
  sendChecklist: 'Yes, I see this',
  photoObservation: 'In the photo: {{observation}}',
  generalGuidance: 'General guidance',
  addOtherPet: 'Add your {{species}}',
  switchPet: 'Switch to {{name}}',
  suggestions: {
    allergies: 'Add {{value}} to allergies',
    conditions: 'Add {{value}} to conditions',
    saved: 'Added to {{name}}’s profile.',
  },
  citation: {
    open: 'Source {{index}}: {{label}}',
    removed: 'Source removed',
    literature: 'Veterinary literature',
    record: 'Your pet’s record',
    summary: 'Key finding, summarized',
    excerpt: 'From the record',
    etAl: '{{authors}}, et al.',
    openPaper: 'Open the paper',
    openFailed: 'Couldn’t open the link.',
  },
  tools: {
    open: 'Tools',
    title: 'What would you like to do?',
    symptomCheck: 'Symptom Check',
    symptomCheckHint: 'Find out how urgent it is',
  },
} as const;
