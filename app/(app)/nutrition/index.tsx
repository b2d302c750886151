import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PremiumOnly } from '@/components/billing/PremiumOnly';
import { FoodLabelForm } from '@/components/nutrition/FoodLabelForm';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useNutritionScan } from '@/hooks/useNutritionScans';
import { useSelectedPet } from '@/hooks/usePets';
import { useIsPremiumLocked } from '@/hooks/useSubscription';

export default function NutritionScreen() {
  const { t } = useTranslation('nutrition');
  const { fromScanId } = useLocalSearchParams<{ fromScanId?: string }>();
  const earlierScan = useNutritionScan(fromScanId).data;
  const pet = useSelectedPet();
  const isLocked = useIsPremiumLocked();
  if (pet && !isLocked) {
    return <FoodLabelForm key={earlierScan?.id} pet={pet} earlierScan={earlierScan} />;
  }
  // The form draws its own frame, so the reasons that there is no form need one here.
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <PremiumOnly reason="nutrition">
        <SelectedPetState>{() => null}</SelectedPetState>
      </PremiumOnly>
    </Screen>
  );
}
