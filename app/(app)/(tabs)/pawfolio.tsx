import { useTranslation } from 'react-i18next';

import { PetSwitcher } from '@/components/pets/PetSwitcher';
import { SelectedPetState } from '@/components/pets/SelectedPetState';
import { Timeline } from '@/components/timeline/Timeline';
import { TabHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';

export default function PawfolioScreen() {
  const { t } = useTranslation();
  const actions = <PetSwitcher variant="pill" />;
  return (
    <Screen header={<TabHeader title={t('tabs.pawfolio')} actions={actions} />}>
      <SelectedPetState>{(pet) => <Timeline pet={pet} />}</SelectedPetState>
    </Screen>
  );
}
