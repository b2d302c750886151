import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { useOpenAddPet } from '@/components/pets/useOpenAddPet';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { radii, spacing } from '@/design/tokens';
import { formatPetSummary } from '@/domain/pets';
import { useAccount } from '@/hooks/useAccount';
import { usePets } from '@/hooks/usePets';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { PetResponse } from '@/network/generated';

import { AccountCard } from './AccountCard';
import { PendingDeletionNotice } from './PendingDeletion';

/** The account and its pets. They share one loading, offline and error state. */
export function AccountOverview() {
  const accountQuery = useAccount();
  const petsQuery = usePets();
  const { data: account } = accountQuery;
  const { data: pets } = petsQuery;
  const { error, fetchStatus } = account && !accountQuery.error ? petsQuery : accountQuery;
  const query = {
    data: account && pets && { account, pets },
    error,
    fetchStatus,
    refetch: () => Promise.all([accountQuery.refetch(), petsQuery.refetch()]),
  };
  const skeleton = (
    <>
      <SkeletonBlock height={84} radius={radii.card} />
      <SkeletonRows rowCount={2} />
    </>
  );
  return (
    <View style={styles.fullWidth}>
      <QueryState query={query} skeleton={skeleton}>
        {(data) => (
          <Column style={styles.content}>
            <PendingDeletionNotice />
            <AccountCard account={data.account} />
            <PetList pets={data.pets} />
          </Column>
        )}
      </QueryState>
    </View>
  );
}

function PetList({ pets }: { pets: PetResponse[] }) {
  const { t } = useTranslation(['settings', 'pets']);
  const weightUnit = useWeightUnit();
  const openAddPet = useOpenAddPet();
  const activePets = pets.filter(({ status }) => status === 'active');
  const archivedPets = pets.filter(({ status }) => status === 'archived');
  return (
    <>
      <SectionLabel>{t('sections.pets')}</SectionLabel>
      <ListGroup>
        {[...activePets, ...archivedPets].map((pet) => (
          <ListRow
            key={pet.id}
            leading={<PetAvatar pet={pet} size={40} />}
            title={pet.name}
            subtitle={
              pet.status === 'active' ? formatPetSummary(pet, weightUnit) : t('pets:archived')
            }
            onPress={() => router.push(`/pets/${pet.id}`)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('pets:addPet')}
          titleColor="primary"
          subtitle={pets.length === 0 ? t('noPetsHint') : undefined}
          onPress={pets.length === 0 ? () => router.navigate('/') : openAddPet}
        />
      </ListGroup>
    </>
  );
}

// QueryState pads its own states, so the scroll view's side padding is cancelled.
const styles = StyleSheet.create({
  fullWidth: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
});
