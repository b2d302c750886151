import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { UserResponse } from '@/network/generated';
import { queryKeys } from '@/query/queryKeys';
import {
  cancelAccountDeletion,
  fetchAccount,
  requestAccountDeletion,
  updateAccount,
} from '@/services/accountService';
import { endSessionAfter } from '@/stores/sessionStore';

export function useAccount() {
  return useQuery({ queryKey: queryKeys.account(), queryFn: fetchAccount });
}

export function useUpdateAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: updateAccount,
    onSuccess: (account) => queryClient.setQueryData(queryKeys.account(), account),
  });
}

/** Also signs out. `onRequested` runs even though that unmounts the caller. */
export function useRequestAccountDeletion(onRequested: (account: UserResponse) => void) {
  return useMutation({
    mutationFn: () => endSessionAfter(requestAccountDeletion),
    onSuccess: onRequested,
  });
}

export function useCancelAccountDeletion(onCancelled: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: cancelAccountDeletion,
    onSuccess: (account) => {
      queryClient.setQueryData(queryKeys.account(), account);
      onCancelled();
    },
  });
}
