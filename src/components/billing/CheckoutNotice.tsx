import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import type { Checkout } from '@/hooks/useSubscription';
import { getErrorMessage } from '@/i18n/errorMessages';
import { ApiError } from '@/network/ApiError';

/** How the last checkout ended. An `ApiError` comes from the server, any other from the store. */
export function CheckoutNotice({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation('billing');
  const { data: result, error, variables } = checkout;

  if (result?.status === 'granted') {
    const plan = t(`plans.${result.subscription.plan}`);
    return <Notice tone="success">{t('results.granted', { plan })}</Notice>;
  }
  if (result) return <Notice tone="neutral">{t(`results.${result.status}`)}</Notice>;
  if (!error) return null;
  if (!(error instanceof ApiError)) {
    return <Notice tone="danger">{t('results.storeFailed')}</Notice>;
  }
  if (variables?.type !== 'purchase') return <ErrorNotice error={error} />;
  return (
    <Notice tone="danger">{t('results.unconfirmed', { reason: getErrorMessage(error) })}</Notice>
  );
}
