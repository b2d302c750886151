import type { ReactNode } from 'react';

import { DetailScreen } from '@/components/app/DetailScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import type { UserResponse } from '@/network/generated';

interface AccountStateProps {
  title: string;
  /** Renders the whole screen. */
  children: (account: UserResponse) => ReactNode;
}

/** Renders a screen that needs the account, or that screen's loading, offline or error state. */
export function AccountState({ title, children }: AccountStateProps) {
  const accountQuery = useAccount();
  if (accountQuery.data) return children(accountQuery.data);
  return (
    <DetailScreen title={title} query={accountQuery} skeleton={<SkeletonRows rowCount={2} />} />
  );
}
