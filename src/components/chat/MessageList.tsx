import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import type { ChatRow } from '@/domain/chatRows';
import type { PetResponse } from '@/network/generated';

import { MessageRow } from './MessageRow';
import { useFollowLastRow } from './useFollowLastRow';

const START_FROM_BOTTOM = { startRenderingFromBottom: true };

interface MessageListProps {
  pet: PetResponse;
  rows: ChatRow[];
  isLoadingOlder: boolean;
  onStartReached: () => void;
}

const getRowKey = (row: ChatRow) => row.key;
const getRowType = (row: ChatRow) => (row.type === 'message' ? row.message.role : row.type);

export function MessageList({ pet, rows, isLoadingOlder, onStartReached }: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lastRow = rows.at(-1);
  const [initialRowKey] = useState(lastRow?.key);
  const newRow = lastRow?.key === initialRowKey ? undefined : lastRow;
  const { list, followLastRow, trackOffset, correctInitialScroll } = useFollowLastRow<ChatRow>(
    rows.length,
    lastRow?.key,
  );

  const presentNewAnswer = useEffectEvent(() => {
    if (newRow?.type !== 'message') return;
    const { triage, followUp, text } = newRow.message;
    if (triage || followUp) Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(text);
  });

  useEffect(() => presentNewAnswer(), [newRow?.key]);

  return (
    <View style={[styles.container, { borderColor: colors.border }]} onLayout={followLastRow}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <MessageRow pet={pet} row={item} isLast={item === lastRow} isNew={item === newRow} />
        )}
        maintainVisibleContentPosition={START_FROM_BOTTOM}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onContentSizeChange={followLastRow}
        onLoad={correctInitialScroll}
        onScroll={trackOffset}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
      />
      {isLoadingOlder && (
        <ActivityIndicator
          aria-label={t('states.loading')}
          color={colors.primary}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: StyleSheet.hairlineWidth },
  spinner: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
