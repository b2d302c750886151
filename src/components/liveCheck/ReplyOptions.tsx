import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import type { FollowUp } from '@/network/generated';

import { OverlayChip } from './OverlayChip';

const MAX_UNCOLLAPSED_CHOICE_COUNT = 6;
// With "More", they fill two rows.
const COLLAPSED_CHOICE_COUNT = 3;

interface ReplyOptionsProps {
  followUp: FollowUp;
  onSelect: (label: string) => void;
}

/** The tappable answers, in two columns. A long choice starts collapsed, to leave the pet in view. */
export function ReplyOptions({ followUp: { kind, options }, onSelect }: ReplyOptionsProps) {
  const { t } = useTranslation('liveCheck');
  const [isExpanded, setIsExpanded] = useState(false);
  // Every red flag has to be seen before "None of these", so a checklist never collapses.
  const isCollapsed =
    !isExpanded && kind === 'choice' && options.length > MAX_UNCOLLAPSED_CHOICE_COUNT;
  const visibleOptions = isCollapsed ? options.slice(0, COLLAPSED_CHOICE_COUNT) : options;
  return (
    <Row gap="sm" align="stretch" wrap>
      {visibleOptions.map(({ label }) => (
        <OverlayChip
          key={label}
          label={label}
          onPress={() => onSelect(label)}
          style={styles.cell}
        />
      ))}
      {isCollapsed && (
        <OverlayChip
          label={t('controls.moreOptions')}
          onPress={() => setIsExpanded(true)}
          style={styles.cell}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
});
