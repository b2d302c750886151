import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PetSwitcher } from '@/components/pets/PetSwitcher';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { ReminderList } from '@/components/reminders/ReminderList';
import { FilterChips } from '@/components/ui/FilterChips';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { sizes, spacing } from '@/design/tokens';
import { usePets, useSelectedPet } from '@/hooks/usePets';
import { selectPet } from '@/stores/selectedPetStore';

export default function RemindersScreen() {
  const { t } = useTranslation(['reminders', 'common']);
  const { data: pets = [] } = usePets();
  const selectedPet = useSelectedPet();
  const { width } = useWindowDimensions();
  // The tab's badge counts every pet, so the list starts with every pet too.
  const [isFiltered, setIsFiltered] = useState(false);
  const hasSeveralPets = pets.length > 1;
  const shownPet = hasSeveralPets && !isFiltered ? null : (selectedPet ?? null);

  const canAdd = (shownPet ? [shownPet] : pets).some(({ status }) => status === 'active');
  const openForm = canAdd ? () => router.push('/reminders/new') : undefined;

  function filterByPet(petId: string | null) {
    setIsFiltered(petId !== null);
    if (petId) selectPet(petId);
  }

  const actions = (
    <>
      {!hasSeveralPets && width >= sizes.narrowWindow && <PetSwitcher variant="pill" />}
      {openForm && <IconButton icon="add" tone="solid" label={t('add')} onPress={openForm} />}
    </>
  );
  return (
    <Screen header={<TabHeader title={t('common:tabs.reminders')} actions={actions} />}>
      {hasSeveralPets && (
        <View style={styles.filter}>
          <FilterChips
            label={t('petFilter')}
            choices={[
              { value: null, label: t('allPets') },
              ...pets.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={shownPet?.id ?? null}
            onChange={filterByPet}
          />
        </View>
      )}
      <SelectedPetState>{() => <ReminderList pet={shownPet} onAdd={openForm} />}</SelectedPetState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
