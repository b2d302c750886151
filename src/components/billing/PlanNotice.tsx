import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/design/tokens';
import { formatShortDate } from '@/domain/dates';
import { formatPlanStatus } from '@/domain/subscription';
import { useActivePets, useSelectedPet } from '@/hooks/usePets';
import { useIsPetWritable, useSubscription } from '@/hooks/useSubscription';
import { dismissPlanNotice, usePlanNoticeStore } from '@/stores/planNoticeStore';

import { openPaywall } from './usePremiumGate';

/** Tells the owner once that a trial or plan is about to end, and once that it has. */
export function PlanNotice() {
  const { t } = useTranslation('billing');
  const { data: subscription } = useSubscription();
  const hasSeveralPets = useActivePets().length > 1;
  const dismissedKey = usePlanNoticeStore((state) => state.dismissedKey);
  // A read-only chat has a notice of its own.
  const isWritable = useIsPetWritable(useSelectedPet());
  if (!subscription?.expiresAt || !isWritable) return null;

  const { plan, expiresAt, isTrial, isEndingSoon, lapsedPlan } = subscription;
  const key = `${plan} ${expiresAt}`;
  if (!(isEndingSoon || lapsedPlan) || key === dismissedKey) return null;

  const endingText = t(isTrial ? 'notice.trialEnding' : 'notice.planEnding', {
    plan: t(`plans.${plan}`),
    date: formatShortDate(expiresAt),
    consequence: t(hasSeveralPets ? 'notice.afterEndingWithPets' : 'notice.afterEnding'),
  });
  return (
    <View style={styles.container}>
      <Notice
        tone={isEndingSoon ? 'warning' : 'neutral'}
        icon="time"
        actions={
          <>
            <Chip label={t('seePlans')} isSelected onPress={() => openPaywall('plans')} />
            <Chip label={t('notice.dismiss')} onPress={() => dismissPlanNotice(key)} />
          </>
        }
      >
        {isEndingSoon ? endingText : t('notice.lapsed', { status: formatPlanStatus(subscription) })}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
