import { useState } from 'react';

import { PremiumOnly } from '@/components/billing/PremiumOnly';
import { WritablePetOnly } from '@/components/billing/WritablePetOnly';
import { LiveCheckFlow } from '@/components/liveCheck/LiveCheckFlow';
import { LiveCheckFrame } from '@/components/liveCheck/LiveCheckFrame';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { useSelectedPet } from '@/hooks/usePets';
import { useIsPremiumLocked, useSubscription } from '@/hooks/useSubscription';
import type { PetResponse } from '@/network/generated';

export default function LiveCheckScreen() {
  const selectedPet = useSelectedPet();
  const isPremiumLocked = useIsPremiumLocked();
  const { data: subscription, fetchStatus } = useSubscription();
  // Once started, a check stays on screen: a plan that lapses must not hide an emergency.
  const [checkedPet, setCheckedPet] = useState<PetResponse>();
  const isPlanLoading = !subscription && fetchStatus === 'fetching';
  const isAllowed = !isPlanLoading && !isPremiumLocked && !subscription?.needsActivePetChoice;
  if (!checkedPet && isAllowed && selectedPet?.status === 'active') setCheckedPet(selectedPet);

  if (checkedPet) return <LiveCheckFlow pet={checkedPet} />;
  return (
    <LiveCheckFrame>
      <PremiumOnly reason="liveCheck">
        <SelectedPetState>
          {(pet) => <WritablePetOnly pet={pet}>{null}</WritablePetOnly>}
        </SelectedPetState>
      </PremiumOnly>
    </LiveCheckFrame>
  );
}
