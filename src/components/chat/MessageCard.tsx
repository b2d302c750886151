import { router, type Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { CardKind, MessageCard as MessageCardData } from '@/network/generated';

const CARD_TYPES: Record<CardKind, { icon: IconName; getHref: (id: string) => Href }> = {
  healthCheck: { icon: 'scan', getHref: (id) => `/health-check/${id}` },
  nutritionScan: { icon: 'nutrition', getHref: (id) => `/nutrition/${id}` },
  record: { icon: 'document-text', getHref: (id) => `/records/${id}` },
  reminder: { icon: 'alarm', getHref: (id) => `/reminders/${id}` },
};

/** A link from the chat to something that a tool saved. */
export function MessageCard({ card }: { card: MessageCardData }) {
  const { icon, getHref } = CARD_TYPES[card.kind];
  return (
    <ListGroup>
      <ListRow
        icon={icon}
        title={card.title}
        subtitle={card.detail ?? undefined}
        onPress={() => router.push(getHref(card.id))}
      />
    </ListGroup>
  );
}
