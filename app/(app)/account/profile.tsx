import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountForm } from '@/components/settings/AccountForm';
import { AccountState } from '@/components/settings/AccountState';
import { FormTextField } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import type { UserResponse } from '@/network/generated';
import { profileSchema } from '@/validation/accountSchemas';

export default function ProfileScreen() {
  const { t } = useTranslation('settings');
  return (
    <AccountState title={t('profile.title')}>
      {(account) => <ProfileForm account={account} />}
    </AccountState>
  );
}

function ProfileForm({ account: { displayName, email } }: { account: UserResponse }) {
  const { t } = useTranslation('settings');
  const form = useForm({ resolver: zodResolver(profileSchema), defaultValues: { displayName } });
  return (
    <AccountForm title={t('profile.title')} form={form}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <Notice tone="neutral" icon="mail">
        {t('profile.email', { email })}
      </Notice>
    </AccountForm>
  );
}
