import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';

import { CallVetButton } from './CallVetButton';
import { FindVetButton } from './FindVetButton';

interface RedBannerProps {
  title: string;
  message: string;
  /** Buttons under "Find emergency vet". */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function RedBanner({ title, message, children, style }: RedBannerProps) {
  const styles = useStyles();
  return (
    <Column style={[styles.banner, style]}>
      <Row accessible role="alert">
        <Icon name="warning" size={32} color="onEmergency" />
        <Column gap="none" fill>
          <Text variant="heading" color="onEmergency">
            {title}
          </Text>
          <Text color="onEmergency">{message}</Text>
        </Column>
      </Row>
      <FindVetButton variant="onEmergency" />
      <CallVetButton variant="onEmergencyOutline" />
      {children}
    </Column>
  );
}

/** The banner of an emergency result. */
export function EmergencyBanner({
  petName,
  ...props
}: Omit<RedBannerProps, 'title' | 'message'> & { petName?: string | null }) {
  const { t } = useTranslation('emergency');
  const message = t('goNow', { name: petName ?? t('yourPet') });
  return <RedBanner title={t('title')} message={message} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  banner: { padding: spacing.lg, backgroundColor: colors.emergency },
}));
