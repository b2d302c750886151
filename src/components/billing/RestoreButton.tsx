import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Checkout } from '@/hooks/useSubscription';

export function RestoreButton({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation('billing');
  return (
    <Button
      label={t('paywall.restore')}
      variant="text"
      isLoading={checkout.isPending && checkout.variables.type === 'restore'}
      isDisabled={checkout.isPending}
      onPress={() => checkout.mutate({ type: 'restore' })}
    />
  );
}
