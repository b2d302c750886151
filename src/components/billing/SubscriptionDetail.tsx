import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPlanStatus } from '@/domain/subscription';
import { useCheckout } from '@/hooks/useSubscription';
import type { Subscription } from '@/network/generated';

import { CheckoutNotice } from './CheckoutNotice';
import { RestoreButton } from './RestoreButton';
import { useBenefits } from './useBenefits';
import { openPaywall } from './usePremiumGate';

export function SubscriptionDetail({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('billing');
  const benefits = useBenefits();
  const checkout = useCheckout();
  const { plan, planSource, isPremium, isTrial, willRenew } = subscription;
  const hasBestPlan = plan === 'family' && planSource === 'lifetime';
  const includedMark = <Icon name="checkmark-circle" color="success" />;
  const lockedMark = <Icon name="lock-closed" size={18} color="textMuted" />;
  return (
    <>
      <Card variant="hero">
        <Row gap="lg">
          <Logo size={56} />
          <Column gap="none" fill>
            <Text variant="label" color="onHeroMuted">
              {planSource === 'none' ? t('subscription.yourPlan') : t(`periods.${planSource}`)}
            </Text>
            <Text role="heading" variant="title" color="onHero">
              {t(`plans.${plan}`)}
            </Text>
            <Text variant="note" color="onHeroMuted">
              {formatPlanStatus(subscription)}
            </Text>
          </Column>
        </Row>
        {!hasBestPlan && (
          <Button
            label={t(isPremium && !isTrial ? 'subscription.changePlan' : 'seePlans')}
            variant="onHero"
            onPress={() => openPaywall('plans')}
          />
        )}
      </Card>
      <SectionLabel>
        {t(isPremium ? 'subscription.included' : 'subscription.withPremium')}
      </SectionLabel>
      <ListGroup>
        {plan !== 'free' && (
          <ListRow icon="paw" title={t(`coverage.${plan}`)} trailing={includedMark} isCompact />
        )}
        {benefits.map((benefit) => (
          <ListRow
            key={benefit.title}
            {...benefit}
            trailing={isPremium ? includedMark : lockedMark}
            isCompact
          />
        ))}
      </ListGroup>
      <SectionLabel>{t('subscription.alwaysFree')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon="medkit"
          title={t('subscription.symptomChecks')}
          trailing={includedMark}
          isCompact
        />
        <ListRow
          icon="document-text"
          title={t('subscription.recordsAndReminders')}
          trailing={includedMark}
          isCompact
        />
      </ListGroup>
      <CheckoutNotice checkout={checkout} />
      <RestoreButton checkout={checkout} />
      {willRenew && (
        <Text variant="caption" color="textMuted" align="center">
          {t('subscription.howToCancel')}
        </Text>
      )}
    </>
  );
}
