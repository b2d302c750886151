import type { ReactNode } from 'react';

import { BackHeader } from '@/components/ui/Headers';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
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
    <Screen header={<BackHeader title={title} />}>
      <QueryState query={accountQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
