import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { buildReminderRows, REMINDER_CATEGORIES, type Reminder } from '@/domain/reminders';
import { useNow } from '@/hooks/useNow';
import { usePets } from '@/hooks/usePets';
import { useBoosterProposals, useReminders } from '@/hooks/useReminders';
import type { PetResponse } from '@/network/generated';

import { BoosterProposalCard } from './BoosterProposalCard';
import { ArchivedPetNotice, NotificationsOffNotice } from './ReminderNotices';
import { ReminderRow } from './ReminderRow';

interface ReminderListProps {
  /** Null lists every pet. */
  pet: PetResponse | null;
  /** Undefined where a reminder cannot be added. */
  onAdd?: () => void;
}

export function ReminderList({ pet, onAdd }: ReminderListProps) {
  const { t } = useTranslation('reminders');
  const isArchived = pet?.status === 'archived';
  const query = useReminders(isArchived ? pet.id : undefined);
  const { data: allProposals = [], refetch: refetchProposals } = useBoosterProposals();
  const { data: pets = [] } = usePets();
  const now = useNow();

  const findPet = (petId: string) => pets.find(({ id }) => id === petId);
  const isShown = ({ petId }: { petId: string }) => (pet ? petId === pet.id : !!findPet(petId));
  // One at a time, so that proposals do not push today's doses off the screen.
  const proposal = allProposals
    .filter(isShown)
    .sort((a, b) => a.dueOn.localeCompare(b.dueOn))
    .at(0);

  function getEmptyMessage() {
    if (!pet) return t('empty.allPetsMessage');
    return t(isArchived ? 'empty.archivedMessage' : 'empty.message', { name: pet.name });
  }

  function renderSections(reminders: Reminder[]) {
    const sections = REMINDER_CATEGORIES.map((category) => ({
      category,
      rows: buildReminderRows(reminders.filter(isShown), category, now),
    })).filter(({ rows }) => rows.length > 0);

    if (sections.length === 0) {
      const action = onAdd && { label: t('empty.action'), icon: 'add' as const, onPress: onAdd };
      return (
        <EmptyState
          icon="alarm"
          title={t('empty.title')}
          message={getEmptyMessage()}
          action={action}
        />
      );
    }
    return (
      <>
        {isArchived && <ArchivedPetNotice pet={pet} />}
        {sections.map(({ category, rows }) => (
          <Fragment key={category}>
            <SectionLabel>{t(`sections.${category}`)}</SectionLabel>
            <ListGroup>
              {rows.map((row) => (
                <ReminderRow
                  key={row.reminder.id}
                  row={row}
                  now={now}
                  petName={pet ? undefined : findPet(row.reminder.petId)?.name}
                  isReadOnly={findPet(row.reminder.petId)?.status !== 'active'}
                />
              ))}
            </ListGroup>
          </Fragment>
        ))}
        <NotificationsOffNotice />
      </>
    );
  }

  return (
    <QueryState query={query}>
      {(reminders) => (
        <ScreenScrollView onRefresh={() => Promise.all([query.refetch(), refetchProposals()])}>
          {proposal && (
            <BoosterProposalCard
              key={proposal.petId + proposal.vaccineName}
              proposal={proposal}
              petName={findPet(proposal.petId)?.name ?? ''}
              now={now}
            />
          )}
          {renderSections(reminders)}
        </ScreenScrollView>
      )}
    </QueryState>
  );
}
