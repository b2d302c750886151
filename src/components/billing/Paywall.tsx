import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Logo } from '@/components/ui/Logo';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { coversReason, formatPlanStatus, type PaywallReason } from '@/domain/subscription';
import { useCheckout, usePlanOffers, useSubscription } from '@/hooks/useSubscription';
import { setPendingAction, usePaywallStore } from '@/stores/paywallStore';

import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';

const SKELETON = (
  <>
    <SkeletonBlock height={sizes.touchTarget} />
    <SkeletonBlock height={74} radius={radii.card} />
    <SkeletonBlock height={74} radius={radii.card} />
  </>
);

export function Paywall({ reason }: { reason: PaywallReason }) {
  const { t } = useTranslation(['billing', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const subscriptionQuery = useSubscription();
  const offersQuery = usePlanOffers();
  const checkout = useCheckout();
  const pendingAction = usePaywallStore((state) => state.pendingAction);
  const newSubscription = checkout.data?.status === 'granted' && checkout.data.subscription;
  const isGranted = newSubscription && coversReason(newSubscription, reason);

  function closePaywall() {
    setPendingAction(undefined);
    navigateBack();
    if (isGranted) pendingAction?.();
  }

  return (
    <View style={[styles.screen, isGranted && styles.dark]}>
      <LightStatusBar />
      <Row justify="space-between" style={[styles.bar, { paddingTop: insets.top + spacing.md }]}>
        <Logo size={52} />
        <IconButton
          icon="close"
          tone="hero"
          label={t('common:actions.close')}
          onPress={closePaywall}
        />
      </Row>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {isGranted ? (
          <>
            <Column justify="center" gap="xl" style={[styles.hero, styles.granted]}>
              <IconTile icon="checkmark" tone="hero" iconColor="chartLine" size={72} />
              <PaywallHero
                title={t('paywall.grantedTitle', { plan: t(`plans.${newSubscription.plan}`) })}
                message={formatPlanStatus(newSubscription)}
              />
            </Column>
            <Button
              label={t('paywall.continue')}
              variant="onHero"
              onPress={closePaywall}
              style={styles.continueButton}
            />
          </>
        ) : (
          <>
            <View style={styles.hero}>
              <PaywallHero title={t('paywall.title')} message={t(`reasons.${reason}`)} />
            </View>
            <QueryState query={offersQuery} skeleton={SKELETON}>
              {(offers) => (
                <QueryState query={subscriptionQuery} skeleton={SKELETON}>
                  {(subscription) => (
                    <PlanPicker
                      reason={reason}
                      subscription={subscription}
                      offers={offers}
                      checkout={checkout}
                    />
                  )}
                </QueryState>
              )}
            </QueryState>
          </>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dark: { backgroundColor: colors.heroSurface },
  bar: { padding: spacing.sm, paddingHorizontal: spacing.lg, backgroundColor: colors.heroSurface },
  content: { flexGrow: 1, gap: spacing.lg },
  hero: {
    padding: spacing.xl,
    paddingTop: 0,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.heroSurface,
  },
  granted: { flexGrow: 1 },
  continueButton: { marginHorizontal: spacing.lg },
}));
