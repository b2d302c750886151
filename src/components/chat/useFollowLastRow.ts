import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const FOLLOW_THRESHOLD = 48;
// For 100 ms after loading, FlashList repeats its initial scroll with offsets that may be stale.
const INITIAL_SCROLL_DURATION_MS = 200;

/**
 * Keeps a list's last row in view while rows are measured and the keyboard opens, until the owner
 * scrolls away. A row taller than the list is aligned by its top edge, so that a verdict shows.
 * A change of `lastRowKey` resumes following.
 */
export function useFollowLastRow<Row>(rowCount: number, lastRowKey: string | undefined) {
  const list = useRef<FlashListRef<Row>>(null);
  const isFollowing = useRef(true);
  const lastScroll = useRef({ maxOffset: 0, distance: 0 });
  const index = rowCount - 1;

  function getLastRowOffset(): number | undefined {
    const layout = list.current?.getLayout(index);
    return layout && layout.y + (list.current?.getFirstItemOffset() ?? 0);
  }

  function followLastRow() {
    const offset = getLastRowOffset();
    // The scroll view limits the offset to the end of its content.
    if (isFollowing.current && offset !== undefined) list.current?.scrollToOffset({ offset });
  }

  function trackOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const targetOffset = Math.min(getLastRowOffset() ?? maxOffset, maxOffset);
    const distance = Math.abs(contentOffset.y - targetOffset);
    // When rows are added or measured, the list shifts its own offset. That is not the owner.
    const isResized = maxOffset !== lastScroll.current.maxOffset;
    const isMovingAway = distance > lastScroll.current.distance;
    lastScroll.current = { maxOffset, distance };

    if (isResized) followLastRow();
    else if (distance < FOLLOW_THRESHOLD) isFollowing.current = true;
    else if (isMovingAway) isFollowing.current = false;
  }

  function restoreLastRow() {
    const offset = getLastRowOffset();
    isFollowing.current = true;
    if (offset !== undefined) list.current?.scrollToOffset({ offset, animated: false });
  }

  function correctInitialScroll() {
    // The inner timeout runs after the repeats that a busy thread has delayed.
    setTimeout(() => setTimeout(restoreLastRow), INITIAL_SCROLL_DURATION_MS);
  }

  const resumeFollowing = useEffectEvent(async () => {
    // From far up, `scrollToIndex` first measures the rows that it will show.
    if (!isFollowing.current) await list.current?.scrollToIndex({ index });
    isFollowing.current = true;
    followLastRow();
  });

  useEffect(() => {
    void resumeFollowing();
  }, [lastRowKey]);

  return { list, followLastRow, trackOffset, correctInitialScroll };
}
