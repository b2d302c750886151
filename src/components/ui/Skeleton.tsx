import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

import { ListGroup } from './ListGroup';
import { Pulse } from './Pulse';
import { Column, Row } from './Stack';

/** A pulsing placeholder for a screen's content, composed of `SkeletonBlock`s. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Pulse accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
      {children}
    </Pulse>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

export function SkeletonBlock({ height, width, radius = radii.input }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colors.border }} />;
}

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }) {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} />
          <Column gap="sm" fill>
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="35%" height={10} />
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  row: { paddingVertical: spacing.md },
});
