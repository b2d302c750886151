import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Text } from '@/components/ui/Text';
import { formatShortDate } from '@/domain/dates';
import { useDeleteNutritionScan } from '@/hooks/useNutritionScans';
import { usePet } from '@/hooks/usePets';
import type { NutritionScanResponse } from '@/network/generated';
import { selectPet } from '@/stores/selectedPetStore';

import { IngredientSections } from './IngredientSections';
import { VerdictCard } from './VerdictCard';

export function ScanResult({ scan }: { scan: NutritionScanResponse }) {
  const { t } = useTranslation(['nutrition', 'common']);
  const pet = usePet(scan.petId);
  const deletion = useDeleteNutritionScan(scan);

  function openForm(params: { fromScanId?: string }) {
    selectPet(scan.petId);
    router.replace({ pathname: '/nutrition', params });
  }

  return (
    <>
      <VerdictCard scan={scan} pet={pet} />
      {scan.verdict === 'toxic' && (
        <Button
          variant="danger"
          icon="medkit"
          label={t('result.poisonHelp')}
          onPress={() => router.push('/emergency')}
        />
      )}
      <IngredientSections scan={scan} />
      <Text variant="footnote" color="textMuted" align="center">
        {t('result.checkedOn', { date: formatShortDate(scan.createdAt) })}{' '}
        {t('common:vetDisclaimer')}
      </Text>
      {pet?.status === 'active' && (
        <>
          <Button label={t('result.checkAnother')} onPress={() => openForm({})} />
          <Button
            variant="secondary"
            label={t('result.edit')}
            onPress={() => openForm({ fromScanId: scan.id })}
          />
          <DeleteButton
            label={t('deletion.action')}
            title={t('deletion.title')}
            message={t('deletion.message')}
            deletion={deletion}
          />
        </>
      )}
    </>
  );
}
