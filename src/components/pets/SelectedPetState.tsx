import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { usePets, useSelectedPet } from '@/hooks/usePets';
import type { PetResponse } from '@/network/generated';

interface SelectedPetStateProps {
  skeleton?: ReactNode;
  /** Remounted when the owner switches pet. */
  children: (pet: PetResponse) => ReactNode;
}

/** Renders a screen's content for the selected pet, or the reason that there is none. */
export function SelectedPetState({ skeleton, children }: SelectedPetStateProps) {
  const { t } = useTranslation('pets');
  const petsQuery = usePets();
  const pet = useSelectedPet();
  if (pet) return <Fragment key={pet.id}>{children(pet)}</Fragment>;
  return (
    <QueryState query={petsQuery} skeleton={skeleton}>
      {() => (
        <EmptyState
          icon="paw"
          title={t('noPet.title')}
          message={t('noPet.message')}
          action={{ label: t('addPet'), onPress: () => router.navigate('/') }}
        />
      )}
    </QueryState>
  );
}
