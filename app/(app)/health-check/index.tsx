import { CheckLoader, CheckUnavailable } from '@/components/healthCheck/CheckLoader';
import { useSelectedPet } from '@/hooks/usePets';
import { useIsPremiumLocked, useSubscription } from '@/hooks/useSubscription';

export default function HealthCheckScreen() {
  const pet = useSelectedPet();
  const isPremiumLocked = useIsPremiumLocked();
  const needsActivePetChoice = useSubscription().data?.needsActivePetChoice;
  if (isPremiumLocked || needsActivePetChoice || pet?.status !== 'active') {
    return <CheckUnavailable />;
  }
  return <CheckLoader key={pet.id} pet={pet} />;
}
