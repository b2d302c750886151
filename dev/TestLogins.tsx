import { useMutation } from '@tanstack/react-query';

import { Chip } from '@/components/ui/Chip';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Column, Row } from '@/components/ui/Stack';
import { showErrorToast } from '@/components/ui/Toast';
import { apiClient } from '@/network/apiClient';
import type { Plan, SignInResponse } from '@/network/generated';
import { startSession } from '@/stores/sessionStore';

interface TestAccount {
  label: string;
  email: string;
  plan: Plan;
}

const TEST_ACCOUNTS: TestAccount[] = [
  { label: 'Demo', email: 'demo@example.com', plan: 'family' },
  { label: 'Free', email: 'free@example.com', plan: 'free' },
  { label: 'Solo', email: 'solo@example.com', plan: 'solo' },
  { label: 'Family', email: 'family@example.com', plan: 'family' },
];

export function TestLogins() {
  const login = useMutation({
    mutationFn: ({ email, plan }: TestAccount) =>
      apiClient.post<SignInResponse>('/dev/login', { email, plan }),
    onSuccess: ({ data }) => startSession(data),
    onError: showErrorToast,
  });
  return (
    <Column gap="xs" align="center">
      <SectionLabel>Test logins</SectionLabel>
      <Row gap="sm" justify="center" wrap>
        {TEST_ACCOUNTS.map((account) => (
          <Chip
            key={account.email}
            label={account.label}
            isDisabled={login.isPending}
            onPress={() => login.mutate(account)}
          />
        ))}
      </Row>
    </Column>
  );
}
