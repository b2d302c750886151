import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { getPoisonLines } from '@/domain/emergencyGuide';

import { callPhoneNumber } from './callPhoneNumber';

function useRegionalPoisonLines() {
  return getPoisonLines(useLocales()[0].regionCode);
}

export function PoisonLines() {
  const { t } = useTranslation('emergency');
  const lines = useRegionalPoisonLines();
  if (lines.length === 0) return <Notice tone="neutral">{t('noPoisonLine')}</Notice>;
  return (
    <ListGroup>
      {lines.map(({ name, phone, note }) => (
        <ListRow
          key={phone}
          icon="call"
          iconTone="success"
          title={name}
          subtitle={`${phone}\n${note}`}
          onPress={() => callPhoneNumber(phone)}
        />
      ))}
    </ListGroup>
  );
}

/** Calls the region's first poison line. It is absent in a region that has none. */
export function PoisonLineButton() {
  const { t } = useTranslation('emergency');
  const [line] = useRegionalPoisonLines();
  if (!line) return null;
  return (
    <Button
      label={t('callPoisonLine', { name: line.name })}
      icon="call"
      variant="secondary"
      onPress={() => callPhoneNumber(line.phone)}
    />
  );
}
