import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocalAttachments } from '@/components/media/Attachments';
import { EaseIn } from '@/components/ui/EaseIn';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import type { ChatRow } from '@/domain/chatRows';
import { formatRelativeDay } from '@/domain/dates';
import type { PetResponse } from '@/network/generated';

import { OwnerBubble } from './OwnerBubble';
import { PendingStatus } from './PendingStatus';
import { StoredMessage } from './StoredMessage';

interface MessageRowProps {
  pet: PetResponse;
  row: ChatRow;
  isLast: boolean;
  /** True for a row that arrived while the chat was open. */
  isNew: boolean;
}

function RowContent({ pet, row, isLast }: Omit<MessageRowProps, 'isNew'>) {
  switch (row.type) {
    case 'day':
      return (
        <Text variant="footnoteStrong" color="textMuted" align="center">
          {formatRelativeDay(row.date)}
        </Text>
      );
    case 'message':
      return <StoredMessage pet={pet} message={row.message} isLast={isLast} />;
    case 'pendingText':
      return (
        <Column gap="sm">
          <LocalAttachments files={row.pending.files} />
          <OwnerBubble text={row.pending.body.text} tool={row.pending.body.tool} />
        </Column>
      );
    case 'pendingStatus':
      return <PendingStatus pending={row.pending} isLast={isLast} />;
  }
}

export const MessageRow = memo(function MessageRow({ isNew, ...props }: MessageRowProps) {
  const content = <RowContent {...props} />;
  return (
    <View style={styles.row}>
      {isNew ? <EaseIn key={props.row.key}>{content}</EaseIn> : content}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: 6 },
});
