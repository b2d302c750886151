import type { StatementTone } from '@/network/generated';

import guide from './generated/emergencyGuide.json';

type EmergencySign = Omit<(typeof guide.signs)[number], 'steps'> & {
  steps: { text: string; tone: StatementTone }[];
};

/** Bundled from the server's clinical data by `npm run generate`, so that it works offline. */
export const emergencySigns = guide.signs as EmergencySign[];

export function getPoisonLines(regionCode: string | null) {
  return guide.poisonLines.filter((line) => line.regions.includes(regionCode ?? ''));
}
