import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPetAge, formatPetSex } from '@/domain/pets';
import { joinDetails } from '@/domain/text';
import { formatWeight } from '@/domain/weight';
import { usePets, useSelectedPet } from '@/hooks/usePets';
import { useReminders } from '@/hooks/useReminders';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse } from '@/network/generated';

/** What a vet asks first, from the offline cache. It needs a signed-in owner. */
export function ReadOutCard() {
  const { t } = useTranslation('emergency', { keyPrefix: 'card' });
  const { data: pets = [] } = usePets();
  const selectedPet = useSelectedPet();
  const [chosenPetId, setChosenPetId] = useState<string>();
  const pet = pets.find(({ id }) => id === chosenPetId) ?? selectedPet;
  if (!pet) return null;

  const choices = pets.filter(({ id, status }) => status === 'active' || id === selectedPet?.id);
  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      {choices.length > 1 && (
        <Row gap="sm" wrap role="radiogroup">
          {choices.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === pet.id}
              onPress={() => setChosenPetId(id)}
            />
          ))}
        </Row>
      )}
      <PetFacts pet={pet} />
    </>
  );
}

function PetFacts({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['emergency', 'pets']);
  const weightUnit = useWeightUnit();
  const { data: reminders } = useReminders(pet.status === 'archived' ? pet.id : undefined);
  const medications = reminders
    ?.filter((item) => item.petId === pet.id && item.category === 'medication' && !item.doneAt)
    .map(({ title, dose }) => joinDetails(title, dose));
  // Vets dose by the kilogram.
  const weightUnits = [...new Set([weightUnit, 'kg'] as const)];
  const { weightKg } = pet;

  const facts = {
    weight: weightKg && weightUnits.map((unit) => formatWeight(weightKg, unit)).join(' · '),
    allergies: pet.allergies.join(', '),
    conditions: pet.conditions.join(', '),
    medication: medications ? medications.join('\n') : t('card.notLoaded'),
  };
  return (
    <Card>
      <Row>
        <PetAvatar pet={pet} />
        <Column gap="none" fill>
          <Text variant="subheading">{pet.name}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              t(`pets:species.${pet.species}`),
              pet.breed,
              formatPetAge(pet),
              formatPetSex(pet),
            )}
          </Text>
        </Column>
      </Row>
      {(['weight', 'allergies', 'conditions', 'medication'] as const).map((name) => (
        <Column key={name} gap="none" accessible>
          <Text variant="caption" color="textMuted">
            {t(`card.${name}`)}
          </Text>
          <Text selectable variant={facts[name] ? 'bodyStrong' : 'body'}>
            {facts[name] || t('card.noneRecorded')}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
