import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useSessionStore } from '@/stores/sessionStore';

import { callPhoneNumber } from './callPhoneNumber';

type CallVetButtonProps = Pick<ButtonProps, 'variant'>;

/** Calls the owner's own vet. It is absent when signed out, or without a saved number. */
export function CallVetButton(props: CallVetButtonProps) {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return isSignedIn ? <AccountVetButton {...props} /> : null;
}

function AccountVetButton({ variant }: CallVetButtonProps) {
  const { t } = useTranslation('emergency');
  const { vetName, vetPhone } = useAccount().data ?? {};
  if (!vetPhone) return null;
  return (
    <Button
      label={vetName ? t('callNamedVet', { name: vetName }) : t('callVet')}
      icon="call"
      variant={variant}
      onPress={() => callPhoneNumber(vetPhone)}
    />
  );
}
