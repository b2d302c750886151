import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SignInIntro } from '@/components/auth/SignInIntro';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useSendSignInCode } from '@/hooks/useAuth';
import { emailSchema } from '@/validation/emailSchema';

export default function EmailScreen() {
  const { t } = useTranslation('auth');
  const sendCode = useSendSignInCode();
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email: '' } });

  const submitEmail = form.handleSubmit(({ email }) =>
    sendCode.mutate(email, {
      onSuccess: () => router.push({ pathname: '/code', params: { email } }),
    }),
  );

  return (
    <FormScreen
      title={t('email.screenTitle')}
      submitLabel={t('email.submit')}
      onSubmit={submitEmail}
      isSubmitting={sendCode.isPending}
      error={sendCode.error}
    >
      <SignInIntro icon="mail-outline" title={t('email.title')} message={t('email.message')} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
    </FormScreen>
  );
}
