import { useTranslation } from 'react-i18next';

import { ActivePetChoice } from '@/components/billing/ActivePetChoice';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSubscription } from '@/hooks/useSubscription';

export default function ChoosePetScreen() {
  const { t } = useTranslation('billing');
  const query = useSubscription();
  return (
    <Screen header={<BackHeader title={t('activePet.title')} actions={<EmergencyButton />} />}>
      <QueryState query={query}>
        {({ needsActivePetChoice }) => <ActivePetChoice isNeeded={needsActivePetChoice} />}
      </QueryState>
    </Screen>
  );
}
