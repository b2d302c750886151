import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 48;

/**
 * Keeps a list's last row in view while rows are measured and the keyboard opens, until the owner
 * scrolls up. A row taller than the list is aligned by its top edge, so that a verdict shows.
 * A change of `lastRowKey` resumes following.
 */
export function useFollowLastRow<Row>(rowCount: number, lastRowKey: string | undefined) {
  const list = useRef<FlashListRef<Row>>(null);
  const isFollowing = useRef(true);
  const offset = useRef(0);
  const lastRowOffset = useRef(0);
  const index = rowCount - 1;

  function followLastRow() {
    const layout = list.current?.getLayout(index);
    if (!isFollowing.current || !list.current || !layout) return;
    // The scroll view limits the offset to the end of its content.
    const rowOffset = layout.y + list.current.getFirstItemOffset();
    // A refetch can drop rows above it. An owner who has read past its top edge is left there.
    const hasMovedUp =
      rowOffset < lastRowOffset.current && offset.current <= lastRowOffset.current + 1;
    lastRowOffset.current = rowOffset;
    if (rowOffset > offset.current || hasMovedUp)
      list.current.scrollToOffset({ offset: rowOffset });
  }

  function trackOffset({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const endDistance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    if (endDistance < END_THRESHOLD) isFollowing.current = true;
    else if (contentOffset.y < offset.current) isFollowing.current = false;
    offset.current = contentOffset.y;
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

  return { list, followLastRow, trackOffset };
}
