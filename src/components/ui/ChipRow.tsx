import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';

/** Wraps small chips, whose touch targets already space the lines apart. */
export function ChipRow({ children }: { children: ReactNode }) {
  return Children.toArray(children).length > 0 ? <View style={styles.row}>{children}</View> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
