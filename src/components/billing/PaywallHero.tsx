import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

import { useBenefits } from './useBenefits';

interface PaywallHeroProps {
  title: string;
  message: string;
  /** Leaves out the benefits, and uses a smaller title. */
  isCompact?: boolean;
}

export function PaywallHero({ title, message, isCompact = false }: PaywallHeroProps) {
  const { t } = useTranslation();
  const benefits = useBenefits();
  return (
    <Column>
      <Column gap="xs">
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} color="onHero">
          {title}
        </Text>
        <Text variant="note" color="onHeroMuted">
          {message}
        </Text>
      </Column>
      {!isCompact && (
        <Column gap="sm" aria-label={t('premium')} role="group">
          {benefits.map((benefit) => (
            <Row key={benefit.title} gap="sm">
              <Icon name="checkmark-circle" color="chartLine" />
              <Text color="onHero" style={styles.benefit}>
                {benefit.title}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  benefit: { flex: 1 },
});
