import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast } from '@/components/ui/Toast';
import { useShareVetSummary } from '@/hooks/useSharing';
import type { PetResponse } from '@/network/generated';

function useSummaryControl(pet: PetResponse, messageId?: string) {
  const { t } = useTranslation('petProfile');
  const { mutate, isPending } = useShareVetSummary(pet, messageId);
  return {
    label: t(isPending ? 'summary.preparing' : 'summary.title'),
    icon: isPending ? 'hourglass-outline' : 'share-outline',
    isDisabled: isPending,
    onPress: () => mutate(undefined, { onError: showErrorToast }),
  } as const;
}

/** `messageId` is the triage result that the summary presents as the current complaint. */
export function VetSummaryChip({ pet, messageId }: { pet: PetResponse; messageId: string }) {
  return <Chip {...useSummaryControl(pet, messageId)} />;
}

export function VetSummaryButton({ pet }: { pet: PetResponse }) {
  return <IconButton {...useSummaryControl(pet)} />;
}

export function VetSummaryRow({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('petProfile');
  const { label, ...props } = useSummaryControl(pet);
  return <ListRow title={label} subtitle={t('summary.hint')} {...props} />;
}
