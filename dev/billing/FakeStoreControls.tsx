import { useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useSubscription } from '@/hooks/useSubscription';
import { queryKeys } from '@/query/queryKeys';

import { savePurchase, useFakeStore, type FakePurchase } from './fakeBilling';

const OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
] as const;

/** Simulates what a store does outside the app. */
export function FakeStoreControls() {
  const queryClient = useQueryClient();
  const outcome = useFakeStore((state) => state.outcome);
  const plan = useSubscription().data?.plan ?? 'free';

  async function changePurchase(state: FakePurchase['state'], expiresAt: Date) {
    if (plan === 'free') return;
    const filters = { queryKey: queryKeys.entitlement() };
    // A sync in flight holds the previous receipt, and would absorb the invalidation below.
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
    await savePurchase({ plan, period: 'monthly', state, expiresAt: expiresAt.toISOString() });
    await queryClient.invalidateQueries(filters);
  }

  return (
    <Card>
      <SectionLabel>Test store</SectionLabel>
      <Text variant="note">The next purchase will:</Text>
      <SegmentedControl
        label="The next purchase will"
        choices={OUTCOMES}
        value={outcome}
        onChange={(value) => useFakeStore.setState({ outcome: value })}
      />
      {plan !== 'free' && (
        <ChipRow>
          <Chip
            label="Cancel with 2 days left"
            onPress={() => void changePurchase('cancelled', addDays(new Date(), 2))}
          />
          <Chip label="Lapse now" onPress={() => void changePurchase('lapsed', new Date())} />
        </ChipRow>
      )}
    </Card>
  );
}
