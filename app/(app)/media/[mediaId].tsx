import { Stack, useLocalSearchParams } from 'expo-router';

import { MediaViewer } from '@/components/media/MediaViewer';

export default function MediaScreen() {
  const { mediaId, pageCount, laterIds } = useLocalSearchParams<{
    mediaId: string;
    pageCount?: string;
    laterIds?: string;
  }>();
  return (
    <>
      {/* On iOS, the swipe that goes back would compete with panning a zoomed page. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <MediaViewer
        mediaId={mediaId}
        filePageCount={Number(pageCount) || 1}
        laterIds={laterIds ? laterIds.split(',') : []}
      />
    </>
  );
}
