import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { navigateBack } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatPetSummary } from '@/domain/pets';
import { useActivePets } from '@/hooks/usePets';
import { useChooseActivePet } from '@/hooks/useSubscription';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse } from '@/network/generated';

import { openPaywall } from './usePremiumGate';

export function ActivePetChoice({ isNeeded }: { isNeeded: boolean }) {
  const { t } = useTranslation('billing', { keyPrefix: 'activePet' });
  const pets = useActivePets();
  const weightUnit = useWeightUnit();
  const choosePet = useChooseActivePet();
  const [chosenPet, setChosenPet] = useState<PetResponse>();

  function confirmChoice({ id, name }: PetResponse) {
    choosePet.mutate(id, {
      onSuccess: () => {
        showToast(t('chosen', { name }));
        navigateBack();
      },
    });
  }

  if (!isNeeded && choosePet.isIdle) {
    return (
      <EmptyState
        icon="paw"
        title={t('notNeededTitle')}
        message={t('notNeededMessage')}
        action={{ label: t('notNeededAction'), onPress: navigateBack }}
      />
    );
  }
  return (
    <ScreenScrollView>
      <Text role="heading" variant="title">
        {t('heading')}
      </Text>
      <Text color="textMuted">{t('explanation')}</Text>
      <ListGroup>
        {pets.map((pet) => (
          <ListRow
            key={pet.id}
            role="radio"
            leading={<PetAvatar pet={pet} />}
            title={pet.name}
            subtitle={formatPetSummary(pet, weightUnit)}
            isSelected={pet.id === chosenPet?.id}
            trailing={<SelectionMark isSelected={pet.id === chosenPet?.id} />}
            onPress={() => setChosenPet(pet)}
          />
        ))}
      </ListGroup>
      <Column gap="sm" justify="flex-end" style={{ flexGrow: 1 }}>
        <ErrorNotice error={choosePet.error} />
        <Button
          label={chosenPet ? t('confirm', { name: chosenPet.name }) : t('title')}
          isDisabled={!chosenPet}
          isLoading={choosePet.isPending}
          onPress={() => chosenPet && confirmChoice(chosenPet)}
        />
        <Button
          label={t('keepAll')}
          variant="secondary"
          onPress={() => openPaywall('petLimit', navigateBack)}
        />
      </Column>
    </ScreenScrollView>
  );
}
