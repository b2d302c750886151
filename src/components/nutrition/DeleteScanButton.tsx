import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { navigateBack } from '@/components/ui/Headers';
import { useDeleteNutritionScan } from '@/hooks/useNutritionScans';
import type { NutritionScanResponse } from '@/network/generated';

export function DeleteScanButton({ scan }: { scan: NutritionScanResponse }) {
  const { t } = useTranslation(['nutrition', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteScan = useDeleteNutritionScan(scan);
  return (
    <>
      <Button
        variant="dangerText"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isDestructive
        isPending={deleteScan.isPending}
        error={deleteScan.error}
        onConfirm={() => deleteScan.mutate(undefined, { onSuccess: navigateBack })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
