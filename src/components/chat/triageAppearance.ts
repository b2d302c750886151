import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/design/colors';
import type { TriageLevel } from '@/network/generated';

export const TRIAGE_APPEARANCE: Record<TriageLevel, { tone: Tone; icon: IconName }> = {
  emergency: { tone: 'danger', icon: 'warning' },
  soon: { tone: 'warning', icon: 'time' },
  wait: { tone: 'success', icon: 'checkmark-circle' },
};
