import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/ui/FormScreen';
import { useUpdateAccount } from '@/hooks/useAccount';
import type { UserUpdate } from '@/network/generated';

interface AccountFormProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

/** A form whose output is saved to the account. */
export function AccountForm<Values extends FieldValues, Output extends UserUpdate>({
  title,
  form,
  children,
}: AccountFormProps<Values, Output>) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccount();
  return (
    <FormScreen
      title={title}
      submitLabel={t('actions.save')}
      onSubmit={form.handleSubmit((changes) => updateAccount.mutate(changes))}
      isSubmitting={updateAccount.isPending}
      error={updateAccount.error}
      hasUnsavedChanges={form.formState.isDirty}
      isFinished={updateAccount.isSuccess}
    >
      {children}
    </FormScreen>
  );
}
