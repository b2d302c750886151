export const emergency = {
  title: 'Emergency',
  open: 'Emergency help',
  goNow: 'Take {{name}} to a vet now',
  yourPet: 'your pet',
  headline: 'Get to a vet now',
  advice: 'Phone ahead so the clinic is ready. If you’re unsure, go.',
  findVet: 'Find emergency vet',
  mapsQuery: 'emergency vet',
  mapsFailed: 'Couldn’t open maps. Search for “emergency vet” in your maps app.',
  poisonLines: 'Animal poison lines',
  callPoisonLine: 'Call {{name}}',
  noPoisonLine:
    'We don’t have a verified poison line for your region. Call the nearest vet, and keep the packaging.',
  callFailed: 'Couldn’t start the call. Dial {{phone}}.',
  signs: 'Go now if you see',
  firstAid: 'First aid',
} as const;
