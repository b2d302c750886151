import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { UserResponse } from '@/network/generated';

export function AccountCard({ account }: { account: UserResponse }) {
  const { t } = useTranslation('settings');
  return (
    <Touchable
      aria-label={t('profile.open', { name: account.displayName })}
      onPress={() => router.push('/account/profile')}
    >
      <Card variant="hero">
        <Row>
          <IconTile icon="person" tone="hero" iconColor="accent" size={52} />
          <Column gap="none" fill>
            <Text variant="heading" color="onHero" numberOfLines={1}>
              {account.displayName}
            </Text>
            <Text variant="caption" color="onHeroMuted" numberOfLines={1}>
              {account.email}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="onHeroMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}
