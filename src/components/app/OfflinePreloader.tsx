import { useAccount } from '@/hooks/useAccount';
import { useMessages } from '@/hooks/useMessages';
import { useActivePets } from '@/hooks/usePets';
import { usePrefetchRecords, useRecords } from '@/hooks/useRecords';
import { useTimeline } from '@/hooks/useTimeline';
import { useWeights } from '@/hooks/useWeights';

const MAX_PRELOADED_PET_COUNT = 5;

/** Keeps each active pet's history cached, so that a tab that was never opened works offline. */
export function OfflinePreloader() {
  useAccount();
  return useActivePets()
    .slice(0, MAX_PRELOADED_PET_COUNT)
    .map(({ id }) => <PetPreloader key={id} petId={id} />);
}

function PetPreloader({ petId }: { petId: string }) {
  useMessages(petId);
  useTimeline(petId, []);
  useWeights(petId);
  usePrefetchRecords(useRecords(petId, null, '').data?.records);
  return null;
}
