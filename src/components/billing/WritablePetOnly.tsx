import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetSwitcherSheet } from '@/components/pets/PetSwitcherSheet';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { useSheet } from '@/components/ui/Sheet';
import { showErrorToast } from '@/components/ui/Toast';
import { spacing } from '@/design/tokens';
import { useRestorePet } from '@/hooks/usePetProfile';
import { usePets } from '@/hooks/usePets';
import { useIsPetWritable, useSubscription } from '@/hooks/useSubscription';
import type { PetResponse } from '@/network/generated';

import { usePremiumGate } from './usePremiumGate';

/** Shows `children` if `pet`'s history can be added to, and otherwise why not and what to do. */
export function WritablePetOnly({ pet, children }: { pet: PetResponse; children: ReactNode }) {
  const needsChoice = useSubscription().data?.needsActivePetChoice;
  if (useIsPetWritable(pet)) return children;
  return (
    <View style={styles.container}>
      {needsChoice ? <ChoiceNotice /> : <ArchivedNotice pet={pet} />}
    </View>
  );
}

function ChoiceNotice() {
  const { t } = useTranslation('billing', { keyPrefix: 'activePet' });
  const action = <Chip label={t('title')} isSelected onPress={() => router.push('/choose-pet')} />;
  return (
    <Notice tone="warning" icon="paw" actions={action}>
      {t('prompt')}
    </Notice>
  );
}

function ArchivedNotice({ pet: { id, name } }: { pet: PetResponse }) {
  const { t } = useTranslation(['billing', 'chat']);
  const { data: pets = [] } = usePets();
  const sheet = useSheet();
  const runWithPlan = usePremiumGate();
  const restoration = useRestorePet(id);
  const restorePet = () => restoration.mutate(undefined, { onError: showErrorToast });
  return (
    <>
      <Notice
        tone="neutral"
        icon="archive"
        actions={
          <>
            <Chip
              label={t('archived.restore', { name })}
              isSelected
              isDisabled={restoration.isPending}
              onPress={() => runWithPlan('petLimit', restorePet)}
            />
            {pets.length > 1 && <Chip label={t('archived.switchPet')} onPress={sheet.open} />}
          </>
        }
      >
        {t('chat:archived', { name })}
      </Notice>
      <PetSwitcherSheet sheet={sheet} />
    </>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.md },
});
