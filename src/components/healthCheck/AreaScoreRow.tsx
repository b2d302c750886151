import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { toneColors } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { describeChange, formatChange, getScoreTone, MAX_AREA_SCORE } from '@/domain/healthCheck';
import type { ComparedArea } from '@/network/generated';

export function AreaScoreRow({ area: { title, score, change } }: { area: ComparedArea }) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'result' });
  const scoreLabel = t('areaScore', { title, score, max: MAX_AREA_SCORE });
  return (
    <Row
      accessible
      role="group"
      aria-label={
        change === null
          ? scoreLabel
          : t('areaChange', { score: scoreLabel, change: describeChange(change) })
      }
      style={styles.row}
    >
      <Column gap="xs" fill>
        <Row gap="sm">
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Text variant="bodyStrong">
            {score}
            <Text variant="caption" color="textMuted">
              /{MAX_AREA_SCORE}
            </Text>
          </Text>
        </Row>
        <ProgressBar label={title} fraction={score / MAX_AREA_SCORE} color={getScoreTone(score)} />
      </Column>
      {change !== null && <ChangePill change={change} />}
    </Row>
  );
}

/** Unlike a `Badge`, it has one width for every value, so that the bars line up. */
function ChangePill({ change }: { change: number }) {
  const { colors } = useTheme();
  const changedTone = change > 0 ? 'success' : 'warning';
  const { foreground, background } = toneColors[change === 0 ? 'primary' : changedTone];
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }]}>
      <Text variant="footnoteStrong" color={foreground} align="center">
        {formatChange(change)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10, paddingBottom: spacing.md },
  title: { flex: 1 },
  pill: { minWidth: 52, padding: spacing.xs, borderRadius: radii.pill },
});
