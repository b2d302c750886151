import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LineChart } from '@/components/charts/LineChart';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatFullDate, parseDate } from '@/domain/dates';
import { formatRange, getTestName } from '@/domain/labResults';
import { formatItemValue } from '@/domain/records';
import type { RecordItem } from '@/network/generated';

import { RangeBar } from './RangeBar';

interface LabResultSheetProps {
  item: RecordItem;
  recordId: string;
  sheet: SheetState;
}

/** One lab value with its range, its meaning and its trend across reports. */
export function LabResultSheet({ item, recordId, sheet }: LabResultSheetProps) {
  const { t } = useTranslation(['records', 'common']);
  const { flag, explanation, flagExplanation, reviewReason } = item;
  const range = formatRange(item);
  const testName = getTestName(item);
  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={testName}>
      <Row wrap gap="sm">
        <Text variant="title" color={flag ? 'warning' : 'text'}>
          {formatItemValue(item)}
        </Text>
        {flag && <Badge tone="warning" label={t(`flags.${flag}`)} />}
      </Row>
      <RangeBar item={item} />
      <Text variant="caption" color="textMuted">
        {range ? t('range.normalAtLab', { range }) : t('range.missing')}
        {testName !== item.name && `\n${t('result.printedName', { name: item.name })}`}
      </Text>
      {reviewReason && (
        <Notice tone="warning" icon="help-circle">
          {t(`review.reasons.${reviewReason}`)}
        </Notice>
      )}
      {explanation && <Explanation label={t('result.about')} text={explanation} />}
      {flagExplanation && (
        <Explanation
          label={t(flag === 'low' ? 'result.low' : 'result.high')}
          text={flagExplanation}
        />
      )}
      {item.trend.length > 1 && <Trend item={item} recordId={recordId} sheet={sheet} />}
      <Text variant="footnote" color="textMuted">
        {t('common:vetDisclaimer')}
      </Text>
    </Sheet>
  );
}

function Explanation({ label, text }: { label: string; text: string }) {
  return (
    <Card variant="inset">
      <Column gap="xs">
        <SectionLabel>{label}</SectionLabel>
        <Text>{text}</Text>
      </Column>
    </Card>
  );
}

function Trend({ item: { name, unit, trend }, recordId, sheet }: LabResultSheetProps) {
  const { t } = useTranslation('records');
  const openRecord = (id: string) => sheet.closeAndRun(() => router.push(`/records/${id}`));
  return (
    <>
      <Card variant="hero">
        <SectionLabel color="onHeroMuted">{t('result.trend')}</SectionLabel>
        <LineChart
          label={t('result.trendChart', { name, count: trend.length })}
          points={trend.map(({ measuredOn, value }) => ({ date: parseDate(measuredOn), value }))}
        />
      </Card>
      <ListGroup variant="plain">
        {[...trend].reverse().map((point, index) => {
          const isCurrent = point.recordId === recordId;
          const date = formatFullDate(point.measuredOn);
          return (
            <ListRow
              key={index}
              isCompact
              title={formatItemValue({ value: String(point.value), unit })}
              subtitle={isCurrent ? `${date} · ${t('result.thisReport')}` : date}
              onPress={isCurrent ? undefined : () => openRecord(point.recordId)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
