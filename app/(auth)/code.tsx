import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { SignInIntro } from '@/components/auth/SignInIntro';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { SIGN_IN_CODE_LENGTH } from '@/config/limits';
import { fontFamilies } from '@/design/tokens';
import { useVerifySignInCode } from '@/hooks/useAuth';
import { getErrorMessage } from '@/i18n/errorMessages';

export default function CodeScreen() {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <CodeForm email={email} /> : <Redirect href="/sign-in" />;
}

function CodeForm({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const verifyCode = useVerifySignInCode();
  const [code, setCode] = useState('');
  const [errorText, setErrorText] = useState<string>();

  function submitCode(submittedCode: string) {
    if (submittedCode.length < SIGN_IN_CODE_LENGTH) return setErrorText(t('code.incomplete'));
    verifyCode.mutate(
      { email, code: submittedCode },
      { onError: (error) => setErrorText(getErrorMessage(error)) },
    );
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorText(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) submitCode(digits);
  }

  return (
    <FormScreen
      title={t('email.screenTitle')}
      submitLabel={t('code.submit')}
      onSubmit={() => submitCode(code)}
      isSubmitting={verifyCode.isPending}
      secondaryActions={<ResendCodeButton email={email} onSent={() => changeCode('')} />}
    >
      <SignInIntro
        icon="mail-unread-outline"
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <TextField
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        errorText={errorText}
        autoFocus
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        inputMode="numeric"
        style={styles.code}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.strong, fontSize: 26, letterSpacing: 10, textAlign: 'center' },
});
