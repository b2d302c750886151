import { useTranslation } from 'react-i18next';

import { ScanHistory } from '@/components/nutrition/ScanHistory';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';

export default function NutritionHistoryScreen() {
  const { t } = useTranslation('nutrition');
  return (
    <Screen header={<BackHeader title={t('history.title')} />}>
      <SelectedPetState>{(pet) => <ScanHistory pet={pet} />}</SelectedPetState>
    </Screen>
  );
}
