import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Row } from '@/components/ui/Stack';
import { radii } from '@/design/tokens';

export function ChatSkeleton() {
  return (
    <>
      <Row justify="flex-end">
        <SkeletonBlock width="60%" height={44} radius={radii.card} />
      </Row>
      <SkeletonBlock width="90%" height={14} />
      <SkeletonBlock width="70%" height={14} />
      <Row justify="flex-end">
        <SkeletonBlock width="40%" height={44} radius={radii.card} />
      </Row>
      <SkeletonBlock height={180} radius={radii.card} />
    </>
  );
}
