import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { Logo } from '@/components/ui/Logo';
import { QueryState } from '@/components/ui/QueryState';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { coversReason, formatPlanStatus, type PaywallReason } from '@/domain/subscription';
import { useCheckout, usePlanOffers, useSubscription } from '@/hooks/useSubscription';
import { setPendingAction, usePaywallStore } from '@/stores/paywallStore';

import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';

// On a shorter screen the list of benefits would push both plans out of view.
const MIN_HEIGHT_FOR_BENEFITS = 640;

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
  const windowHeight = useWindowDimensions().height;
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

  function renderContent() {
    if (isGranted) {
      return (
        <>
          <ScrollView bounces={false} contentContainerStyle={styles.granted}>
            <IconTile icon="checkmark" tone="hero" iconColor="chartLine" size={72} />
            <PaywallHero
              title={t('paywall.grantedTitle', { plan: t(`plans.${newSubscription.plan}`) })}
              message={formatPlanStatus(newSubscription)}
            />
          </ScrollView>
          <Button
            label={t('paywall.continue')}
            variant="onHero"
            onPress={closePaywall}
            style={styles.continueButton}
          />
        </>
      );
    }
    const hero = (
      <View style={styles.hero}>
        <PaywallHero
          title={t('paywall.title')}
          message={t(`reasons.${reason}`)}
          isCompact={windowHeight < MIN_HEIGHT_FOR_BENEFITS}
        />
      </View>
    );
    if (offersQuery.data && subscriptionQuery.data) {
      return (
        <PlanPicker
          hero={hero}
          reason={reason}
          subscription={subscriptionQuery.data}
          offers={offersQuery.data}
          checkout={checkout}
        />
      );
    }
    return (
      <ScrollView bounces={false}>
        {hero}
        <QueryState<unknown>
          query={offersQuery.data ? subscriptionQuery : offersQuery}
          skeleton={SKELETON}
        >
          {() => null}
        </QueryState>
      </ScrollView>
    );
  }

  return (
    <View style={[styles.screen, isGranted && styles.dark, { paddingBottom: insets.bottom }]}>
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
      {renderContent()}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  dark: { backgroundColor: colors.heroSurface },
  bar: { padding: spacing.sm, paddingHorizontal: spacing.lg, backgroundColor: colors.heroSurface },
  hero: {
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.heroSurface,
  },
  granted: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  continueButton: { margin: spacing.lg },
}));
