import { useTranslation } from 'react-i18next';

import { useOpenAddPet } from '@/components/pets/useOpenAddPet';
import { RemindMeChip } from '@/components/reminders/RemindMeChip';
import { CallVetChip } from '@/components/settings/CallVetChip';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { VetSummaryChip } from '@/components/vetSummary/VetSummaryControls';
import { usePets, useUpdatePet } from '@/hooks/usePets';
import type { MessageResponse, PetResponse, ProfileSuggestion } from '@/network/generated';
import { selectPet } from '@/stores/selectedPetStore';

/** The chips under the latest answer. */
export function AnswerActions({ pet, message }: { pet: PetResponse; message: MessageResponse }) {
  const { t } = useTranslation('chat');
  const openAddPet = useOpenAddPet();
  const updatePet = useUpdatePet(pet.id);
  const { data: pets = [] } = usePets();

  const otherPets = pets.filter(
    ({ species, status }) => species === message.otherSpecies && status === 'active',
  );
  const suggestions = message.profileSuggestions.filter(
    ({ field, value }) => !pet[field].some((item) => item.toLowerCase() === value.toLowerCase()),
  );

  function acceptSuggestion({ field, value }: ProfileSuggestion) {
    updatePet.mutate(
      { [field]: [...pet[field], value] },
      {
        onSuccess: () => showToast(t('suggestions.saved', { name: pet.name })),
        onError: showErrorToast,
      },
    );
  }

  return (
    <ChipRow>
      {message.triage === 'soon' && <CallVetChip />}
      {message.triage && !message.otherSpecies && (
        <VetSummaryChip pet={pet} messageId={message.id} />
      )}
      {(message.triage === 'soon' || message.triage === 'wait') && !message.otherSpecies && (
        <RemindMeChip pet={pet} triage={message.triage} />
      )}
      {message.otherSpecies && otherPets.length === 0 && (
        <Chip
          label={t('addOtherPet', { species: message.otherSpecies })}
          icon="add"
          onPress={openAddPet}
        />
      )}
      {otherPets.map(({ id, name }) => (
        <Chip
          key={id}
          label={t('switchPet', { name })}
          icon="swap-horizontal"
          onPress={() => selectPet(id)}
        />
      ))}
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.field + suggestion.value}
          label={t(`suggestions.${suggestion.field}`, { value: suggestion.value })}
          icon="add"
          isDisabled={updatePet.isPending}
          onPress={() => acceptSuggestion(suggestion)}
        />
      ))}
    </ChipRow>
  );
}
