import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/query/queryKeys';
import { fetchAccount } from '@/services/accountService';

export function useAccount() {
  return useQuery({ queryKey: queryKeys.account(), queryFn: fetchAccount });
}
