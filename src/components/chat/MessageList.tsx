import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  Keyboard,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
} from 'react-native';

import { useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';
import type { ChatRow } from '@/domain/chatRows';
import type { PetResponse } from '@/network/generated';

import { MessageRow } from './MessageRow';

const START_FROM_BOTTOM = { startRenderingFromBottom: true };
const END_THRESHOLD = 80;

interface MessageListProps {
  pet: PetResponse;
  rows: ChatRow[];
  isLoadingOlder: boolean;
  onStartReached: () => void;
}

const getRowType = (row: ChatRow) => (row.type === 'message' ? row.message.role : row.type);

export function MessageList({ pet, rows, isLoadingOlder, onStartReached }: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const list = useRef<FlashListRef<ChatRow>>(null);
  const isNearEnd = useRef(true);
  const listHeight = useRef(0);
  const lastRow = rows.at(-1);
  const lastRowVersion = `${lastRow?.key}:${lastRow && 'pending' in lastRow && lastRow.pending.status}`;
  const [initialRowKey] = useState(lastRow?.key);

  // An answer taller than the screen is aligned by its top edge, so that its verdict shows.
  function revealLastRow(animated: boolean) {
    void list.current?.scrollToIndex({ index: rows.length - 1, animated });
  }

  const handleNewRow = useEffectEvent(() => {
    if (lastRow?.type === 'message') {
      if (lastRow.key === initialRowKey) return;
      if (lastRow.message.triage || lastRow.message.followUp) Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(lastRow.message.text);
    }
    revealLastRow(true);
  });

  useEffect(() => {
    const frame = requestAnimationFrame(() => handleNewRow());
    return () => cancelAnimationFrame(frame);
  }, [lastRowVersion]);

  function trackPosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isNearEnd.current = endDistance < END_THRESHOLD;
  }

  function keepEndAboveKeyboard({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height < listHeight.current && isNearEnd.current) revealLastRow(false);
    listHeight.current = layout.height;
  }

  return (
    <View style={styles.container} onLayout={keepEndAboveKeyboard}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <MessageRow
            pet={pet}
            row={item}
            isLast={item === lastRow}
            isNew={item === lastRow && item.key !== initialRowKey}
          />
        )}
        maintainVisibleContentPosition={START_FROM_BOTTOM}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onScroll={(event) => trackPosition(event.nativeEvent)}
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
  container: { flex: 1 },
  spinner: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
});
