import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { useSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import type { Citation } from '@/network/generated';

import { CitationSheet } from './CitationSheet';

export function CitationChips({ citations }: { citations: Citation[] }) {
  const styles = useStyles();
  const sheet = useSheet();
  const [openedCitation, setOpenedCitation] = useState<Citation>();

  function openCitation(citation: Citation) {
    if (citation.kind === 'record' && citation.status === 'available') {
      router.push(`/records/${citation.sourceRef}`);
      return;
    }
    setOpenedCitation(citation);
    sheet.open();
  }

  return (
    <View style={styles.container}>
      <ChipRow>
        {citations.map((citation) => (
          <CitationChip
            key={citation.index}
            citation={citation}
            onPress={() => openCitation(citation)}
          />
        ))}
      </ChipRow>
      {openedCitation && <CitationSheet citation={openedCitation} sheet={sheet} />}
    </View>
  );
}

function CitationChip({ citation, onPress }: { citation: Citation; onPress: () => void }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isRemoved = citation.status === 'removed';
  const label = isRemoved ? t('citation.removed') : citation.label;
  return (
    <Touchable
      aria-label={t('citation.open', { index: citation.index, label })}
      disabled={isRemoved}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={styles.chip}>
        <View style={[styles.number, isRemoved && styles.removedNumber]}>
          <Text variant="footnoteStrong" color="onPrimary">
            {citation.index}
          </Text>
        </View>
        <Text
          variant="footnoteStrong"
          color={isRemoved ? 'textMuted' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Cancels the part of the touch targets that lies outside the visible chips.
  container: { marginVertical: -6 },
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    opacity: 1,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  number: {
    minWidth: 22,
    alignItems: 'center',
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  removedNumber: { backgroundColor: colors.textMuted },
  label: { flexShrink: 1 },
}));
