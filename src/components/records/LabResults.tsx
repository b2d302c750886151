import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { useSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/design/tokens';
import { formatRange, getTestName } from '@/domain/labResults';
import { joinDetails } from '@/domain/text';
import type { RecordItem, RecordResponse } from '@/network/generated';

import { LabResultSheet } from './LabResultSheet';
import { RangeBar } from './RangeBar';

const MAX_FONT_SCALE_WITH_BAR = 1.3;

export function LabResults({ record }: { record: RecordResponse }) {
  const sheet = useSheet();
  const [openedIndex, setOpenedIndex] = useState(0);
  const { items } = record.extracted;
  const openedItem = items[openedIndex];

  function openResult(index: number) {
    setOpenedIndex(index);
    sheet.open();
  }

  return (
    <>
      <ListGroup>
        {items.map((item, index) => (
          <LabResultRow key={index} item={item} onPress={() => openResult(index)} />
        ))}
      </ListGroup>
      {openedItem && <LabResultSheet item={openedItem} recordId={record.id} sheet={sheet} />}
    </>
  );
}

function LabResultRow({ item, onPress }: { item: RecordItem; onPress: () => void }) {
  const { t } = useTranslation('records');
  const { width, fontScale } = useWindowDimensions();
  const range = formatRange(item);
  const caption = joinDetails(item.flag && t(`flags.${item.flag}`), item.unit);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.name}>
        <Text variant="bodyStrong">{getTestName(item)}</Text>
        {range && (
          <Text variant="caption" color="textMuted">
            {t('range.normal', { range })}
          </Text>
        )}
        {item.reviewReason && (
          <Text variant="captionStrong" color="warning">
            {t('review.marked')}
          </Text>
        )}
      </View>
      {fontScale <= MAX_FONT_SCALE_WITH_BAR && (
        <RangeBar item={item} width={width < sizes.narrowWindow ? 44 : 76} />
      )}
      <View style={styles.value}>
        <Text variant="bodyStrong" align="right" color={item.flag ? 'warning' : 'text'}>
          {item.value}
        </Text>
        {caption ? (
          <Text variant="caption" align="right" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  name: { flex: 5 },
  value: { flex: 4 },
});
