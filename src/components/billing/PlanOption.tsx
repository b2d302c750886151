import { useTranslation } from 'react-i18next';

import { SelectionMark } from '@/components/ui/SelectionMark';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { PaidPlan, PlanOffer } from '@/platform/billing';

interface PlanOptionProps {
  plan: PaidPlan;
  /** Undefined when the store does not sell the plan, which then shows no price. */
  offer: PlanOffer | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function PlanOption({
  plan,
  offer,
  isCurrent,
  isSelected,
  isDisabled,
  onSelect,
}: PlanOptionProps) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const coverage = t(`coverage.${plan}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <SelectionMark isSelected={isSelected} />
      <Column gap="none" fill>
        <Text variant="subheading">{t(`plans.${plan}`)}</Text>
        <Text variant="caption" color="textMuted">
          {isCurrent ? t('paywall.currentCoverage', { coverage }) : coverage}
        </Text>
      </Column>
      {offer && (
        <Column gap="none" align="flex-end">
          <Text variant="subheading">{offer.price}</Text>
          <Text variant="caption" color="textMuted">
            {t(`intervals.${offer.period}`)}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { padding: spacing.lg - 1, borderWidth: 2, borderColor: colors.primary },
}));
