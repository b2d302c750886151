import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatAmount, formatChargeSum, formatItemValue } from '@/domain/records';
import { capitalizeText } from '@/domain/text';
import { formatWeight } from '@/domain/weight';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { RecordResponse } from '@/network/generated';

import { LabResults } from './LabResults';
import { VaccineList } from './VaccineList';

interface RecordProps {
  record: RecordResponse;
}

/** Everything that was read from the file or typed by the owner. */
export function RecordContents({ record }: RecordProps) {
  const { t } = useTranslation('records');
  const unit = useWeightUnit();
  const { allergies, vaccines, weightKg } = record;
  const hasItems = record.extracted.items.length > 0;
  const isEmpty = !hasItems && allergies.length === 0 && vaccines.length === 0;
  return (
    <>
      {isEmpty && record.parseStatus === 'parsed' && (
        <Notice tone="neutral">{t('nothingFound')}</Notice>
      )}
      {allergies.length > 0 && <Allergies record={record} />}
      {vaccines.length > 0 && <VaccineList vaccines={vaccines} />}
      {hasItems && <SectionLabel>{t(`sections.${record.type}`)}</SectionLabel>}
      {hasItems &&
        (record.type === 'lab' ? <LabResults record={record} /> : <Items record={record} />)}
      {weightKg !== null && (
        <>
          <SectionLabel>{t('sections.visit')}</SectionLabel>
          <ListGroup>
            <ListRow
              title={t('fields.weightKg')}
              trailing={<Text>{formatWeight(weightKg, unit)}</Text>}
            />
          </ListGroup>
        </>
      )}
    </>
  );
}

function Allergies({ record: { allergies, isAllergyBloodTest } }: RecordProps) {
  const { t } = useTranslation('records');
  return (
    <>
      <SectionLabel>{t('sections.allergies')}</SectionLabel>
      <ListGroup>
        {allergies.map((name) => (
          <ListRow
            key={name}
            icon="warning"
            iconTone="danger"
            title={capitalizeText(name)}
            subtitle={isAllergyBloodTest ? t('testedPositive') : undefined}
          />
        ))}
      </ListGroup>
      {isAllergyBloodTest && (
        <Text variant="caption" color="textMuted">
          {t('bloodTestCaveat')}
        </Text>
      )}
    </>
  );
}

function Items({ record }: RecordProps) {
  const { t } = useTranslation('records');
  const formatValue = record.type === 'invoice' ? formatAmount : formatItemValue;
  const chargeSum = record.type === 'invoice' && formatChargeSum(record.extracted.items);
  return (
    <ListGroup>
      {record.extracted.items.map((item, index) => (
        <ListRow
          key={index}
          title={item.name}
          subtitle={item.reviewReason ? t('review.marked') : undefined}
          subtitleColor="warning"
          trailing={
            <Text align="right" style={styles.value}>
              {formatValue(item)}
            </Text>
          }
        />
      ))}
      {chargeSum && (
        <ListRow
          title={t('chargeSum.title')}
          subtitle={t('chargeSum.note')}
          trailing={
            <Text variant="subheading" align="right" style={styles.value}>
              {chargeSum}
            </Text>
          }
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '50%' },
});
