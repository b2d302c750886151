import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';

export function AccountCard() {
  const { t } = useTranslation('settings');
  const accountQuery = useAccount();
  return (
    <QueryState query={accountQuery} skeleton={<SkeletonBlock height={80} />}>
      {(account) => (
        <Card variant="hero">
          <Row>
            <IconTile icon="person" tone="hero" iconColor="accent" size={48} />
            <Column gap="none" fill>
              <Text variant="subheading" color="onHero" numberOfLines={1}>
                {account.displayName}
              </Text>
              <Text variant="caption" color="onHeroMuted" numberOfLines={1}>
                {account.email}
              </Text>
            </Column>
            <Badge tone="hero" label={t(`plans.${account.plan}`)} />
          </Row>
        </Card>
      )}
    </QueryState>
  );
}
