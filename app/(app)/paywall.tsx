import { useLocalSearchParams } from 'expo-router';

import { Paywall } from '@/components/billing/Paywall';
import { parsePaywallReason } from '@/domain/subscription';

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  return <Paywall reason={parsePaywallReason(reason)} />;
}
