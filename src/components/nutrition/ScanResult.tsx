import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatShortDate } from '@/domain/dates';
import { usePets } from '@/hooks/usePets';
import type { NutritionScanResponse } from '@/network/generated';
import { selectPet } from '@/stores/selectedPetStore';

import { DeleteScanButton } from './DeleteScanButton';
import { IngredientSections } from './IngredientSections';
import { VerdictCard } from './VerdictCard';

export function ScanResult({ scan }: { scan: NutritionScanResponse }) {
  const { t } = useTranslation(['nutrition', 'common']);
  const pet = usePets().data?.find(({ id }) => id === scan.petId);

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
          <DeleteScanButton scan={scan} />
        </>
      )}
    </>
  );
}
