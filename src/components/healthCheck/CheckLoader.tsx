import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumOnly } from '@/components/billing/PremiumOnly';
import { WritablePetOnly } from '@/components/billing/WritablePetOnly';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii } from '@/design/tokens';
import { useHealthCheckDraft } from '@/hooks/useHealthCheckDraft';
import type { PetResponse } from '@/network/generated';

import { GuidedCheck } from './GuidedCheck';

export const CHECK_SKELETON = (
  <>
    <SkeletonBlock height={146} radius={radii.card} />
    <SkeletonRows />
  </>
);

function CheckFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation('healthCheck');
  return <Screen header={<BackHeader title={t('title')} />}>{children}</Screen>;
}

/** Says why no check can start: the plan, no pet, or a read-only pet. */
export function CheckUnavailable() {
  return (
    <CheckFrame>
      <PremiumOnly reason="healthCheck">
        <SelectedPetState skeleton={CHECK_SKELETON}>
          {(pet) => <WritablePetOnly pet={pet}>{null}</WritablePetOnly>}
        </SelectedPetState>
      </PremiumOnly>
    </CheckFrame>
  );
}

export function CheckLoader({ pet }: { pet: PetResponse }) {
  const query = useHealthCheckDraft(pet.id);
  if (query.data) return <GuidedCheck pet={pet} initialSteps={query.data} />;
  return (
    <CheckFrame>
      <QueryState query={query} skeleton={CHECK_SKELETON}>
        {() => null}
      </QueryState>
    </CheckFrame>
  );
}
