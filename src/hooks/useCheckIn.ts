import { useQuery } from '@tanstack/react-query';

import { storeMessages } from '@/query/messageCache';
import { queryKeys } from '@/query/queryKeys';
import { requestCheckIn } from '@/services/messageService';

/**
 * Lets the server add its "How is the pet doing?" message, if one is due. It is a query, so it
 * runs when the chat opens, when the app returns to the foreground and on reconnection.
 */
export function useCheckIn(petId: string): void {
  useQuery({
    queryKey: queryKeys.checkIn(petId),
    queryFn: async ({ client }) => {
      const { message } = await requestCheckIn(petId);
      if (message) storeMessages(client, petId, [message]);
      return null;
    },
    meta: { isPersisted: false },
  });
}
