import { useLocalSearchParams } from 'expo-router';

import { MediaViewer } from '@/components/media/MediaViewer';

export default function MediaScreen() {
  const { mediaId, pageCount } = useLocalSearchParams<{ mediaId: string; pageCount?: string }>();
  return <MediaViewer mediaId={mediaId} pageCount={Number(pageCount) || 1} />;
}
