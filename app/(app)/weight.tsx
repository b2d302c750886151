import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { WeightForm } from '@/components/weights/WeightForm';
import { useSelectedPet } from '@/hooks/usePets';
import { weightEntryParamsSchema } from '@/validation/weightFormSchema';

/** Edits the entry that the parameters describe, or adds one when there are none. */
export default function WeightScreen() {
  const { t } = useTranslation('timeline');
  const pet = useSelectedPet();
  const entry = weightEntryParamsSchema.safeParse(useLocalSearchParams()).data;

  if (pet) return <WeightForm pet={pet} entry={entry} />;
  return (
    <Screen header={<BackHeader title={t('weight.label')} />}>
      <SelectedPetState>{() => null}</SelectedPetState>
    </Screen>
  );
}
