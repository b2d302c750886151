import { MediaImage } from '@/components/media/MediaImage';
import type { PetResponse } from '@/network/generated';

import { SpeciesAvatar } from './SpeciesAvatar';

/** The pet's photo, or the drawing of its species while there is none to show. */
export function PetAvatar({ pet, size = 44 }: { pet: PetResponse; size?: number }) {
  const drawing = <SpeciesAvatar species={pet.species} size={size} />;
  if (!pet.photoId) return drawing;
  return (
    <MediaImage
      mediaId={pet.photoId}
      placeholder={drawing}
      contentFit="cover"
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
