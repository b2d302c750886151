import { CheckLoader, CheckUnavailable } from '@/components/healthCheck/CheckLoader';
import { useSelectedPet } from '@/hooks/usePets';
import { useIsPetWritable, useIsPremiumLocked } from '@/hooks/useSubscription';

export default function HealthCheckScreen() {
  const pet = useSelectedPet();
  const isPremiumLocked = useIsPremiumLocked();
  const isWritable = useIsPetWritable(pet);
  if (!pet || !isWritable || isPremiumLocked) return <CheckUnavailable />;
  return <CheckLoader key={pet.id} pet={pet} />;
}
