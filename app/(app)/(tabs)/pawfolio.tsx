import { useTranslation } from 'react-i18next';

import { PetSwitcher } from '@/components/pets/PetSwitcher';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { Timeline } from '@/components/timeline/Timeline';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { VetSummaryButton } from '@/components/vetSummary/VetSummaryControls';
import { useSelectedPet } from '@/hooks/usePets';

export default function PawfolioScreen() {
  const { t } = useTranslation();
  const selectedPet = useSelectedPet();
  const actions = selectedPet && (
    <>
      <PetSwitcher variant="pill" />
      <VetSummaryButton key={selectedPet.id} pet={selectedPet} />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('tabs.pawfolio')} actions={actions} />}>
      <SelectedPetState>{(pet) => <Timeline pet={pet} />}</SelectedPetState>
    </Screen>
  );
}
