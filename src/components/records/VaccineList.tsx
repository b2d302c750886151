import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatFullDate } from '@/domain/dates';
import { getVaccineStatus, type VaccineStatus } from '@/domain/records';
import { useNow } from '@/hooks/useNow';
import type { RecordVaccine } from '@/network/generated';

const STATUS_APPEARANCES = {
  current: { icon: 'shield-checkmark', iconTone: 'success' },
  pastDue: { icon: 'time', iconTone: 'warning', subtitleColor: 'warning' },
  superseded: { icon: 'shield-outline', iconTone: 'neutral' },
  noDueDate: { icon: 'shield-outline', iconTone: 'primary' },
} as const;

const REVIEW_APPEARANCE = { icon: 'help-circle', iconTone: 'warning' } as const;

export function VaccineList({ vaccines }: { vaccines: RecordVaccine[] }) {
  const { t } = useTranslation('records');
  const now = useNow();
  return (
    <>
      <SectionLabel>{t('sections.vaccines')}</SectionLabel>
      <ListGroup>
        {vaccines.map((vaccine, index) => (
          <VaccineRow
            key={index}
            vaccine={vaccine}
            status={getVaccineStatus(vaccine, vaccines, now)}
          />
        ))}
      </ListGroup>
    </>
  );
}

function VaccineRow({ vaccine, status }: { vaccine: RecordVaccine; status: VaccineStatus }) {
  const { t } = useTranslation('records');
  const { name, givenOn, dueOn, reviewReason } = vaccine;
  const lines = [
    t('vaccineGiven', { date: formatFullDate(givenOn) }),
    dueOn &&
      t(status === 'pastDue' ? 'vaccineWasDue' : 'vaccineDue', { date: formatFullDate(dueOn) }),
    reviewReason && t('review.marked'),
  ];
  return (
    <ListRow
      {...(reviewReason ? REVIEW_APPEARANCE : STATUS_APPEARANCES[status])}
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}
