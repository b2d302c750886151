import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountForm } from '@/components/settings/AccountForm';
import { AccountState } from '@/components/settings/AccountState';
import { FormTextField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import type { UserResponse } from '@/network/generated';
import { vetSchema } from '@/validation/accountSchemas';

export default function VetScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountState title={t('vet.title')}>{(account) => <VetForm account={account} />}</AccountState>
  );
}

function VetForm({ account }: { account: UserResponse }) {
  const { t } = useTranslation('settings');
  const form = useForm({
    resolver: zodResolver(vetSchema),
    defaultValues: { vetName: account.vetName ?? '', vetPhone: account.vetPhone ?? '' },
  });
  return (
    <AccountForm title={t('vet.title')} form={form}>
      <Notice icon="call">{t('vet.intro')}</Notice>
      <FormTextField
        control={form.control}
        name="vetName"
        label={t('vet.name')}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="vetPhone"
        label={t('vet.phone')}
        inputMode="tel"
      />
    </AccountForm>
  );
}
