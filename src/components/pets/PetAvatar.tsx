import type { PetResponse } from '@/network/generated';

import { SpeciesAvatar } from './SpeciesAvatar';

export function PetAvatar({ pet, size = 44 }: { pet: PetResponse; size?: number }) {
  return <SpeciesAvatar species={pet.species} size={size} />;
}
