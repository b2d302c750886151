import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader, navigateBack } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { radii } from '@/design/tokens';
import { usePets } from '@/hooks/usePets';
import type { PetResponse } from '@/network/generated';

interface PetStateProps {
  petId: string;
  /** Renders the whole screen. */
  children: (pet: PetResponse) => ReactNode;
}

/** Renders the screen of the pet `petId`, or a screen with the reason that there is none. */
export function PetState({ petId, children }: PetStateProps) {
  const { t } = useTranslation('petProfile');
  const petsQuery = usePets();
  const pet = petsQuery.data?.find(({ id }) => id === petId);
  if (pet) return children(pet);

  const skeleton = (
    <>
      <SkeletonBlock height={200} radius={radii.card} />
      <SkeletonRows />
    </>
  );
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <QueryState query={petsQuery} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon="paw"
            tone="neutral"
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('missing.action'), onPress: navigateBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
