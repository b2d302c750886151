import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { VetSummaryRow } from '@/components/vetSummary/VetSummaryControls';
import { usePets } from '@/hooks/usePets';
import type { PetResponse } from '@/network/generated';
import { selectPet } from '@/stores/selectedPetStore';

import { PetDetails } from './PetDetails';
import { PetHero } from './PetHero';
import { PetStatusActions } from './PetStatusActions';

const HEALTH_ROWS = [
  { field: 'allergies', icon: 'alert-circle', tone: 'danger' },
  { field: 'conditions', icon: 'fitness', tone: 'warning' },
] as const;

export function PetProfile({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['petProfile', 'pets']);
  const petsQuery = usePets();
  const { name, archiveReason } = pet;
  const isActive = pet.status === 'active';
  const openForm = () => router.push(`/pets/${pet.id}/edit`);
  const openHealthForm = () => router.push(`/pets/${pet.id}/edit?section=health`);
  const editButton = isActive ? (
    <IconButton icon="pencil" label={t('edit', { name })} onPress={openForm} />
  ) : undefined;

  function openPawfolio() {
    selectPet(pet.id);
    router.dismissTo('/pawfolio');
  }

  const content = (
    <ScreenScrollView onRefresh={petsQuery.refetch}>
      <PetHero pet={pet} />
      {archiveReason && (
        <Notice icon={archiveReason === 'owner' ? 'heart' : 'information-circle'}>
          {t(`archive.notice.${archiveReason}`, { name })}
        </Notice>
      )}
      <SectionLabel>{t('health')}</SectionLabel>
      <ListGroup>
        {HEALTH_ROWS.map(({ field, icon, tone }) => (
          <ListRow
            key={field}
            icon={icon}
            iconTone={pet[field].length > 0 ? tone : 'neutral'}
            title={t(`pets:fields.${field}`)}
            subtitle={pet[field].join(', ') || t('noneAdded')}
            onPress={isActive ? openHealthForm : undefined}
          />
        ))}
        <VetSummaryRow pet={pet} />
        <ListRow
          icon="pulse"
          title={t('history')}
          subtitle={t('historyHint')}
          onPress={openPawfolio}
        />
      </ListGroup>
      <SectionLabel>{t('details')}</SectionLabel>
      <PetDetails pet={pet} />
      <PetStatusActions pet={pet} />
    </ScreenScrollView>
  );
  return (
    <Screen header={<BackHeader title={t('title')} actions={editButton} />}>
      <QueryState query={petsQuery}>{() => content}</QueryState>
    </Screen>
  );
}
