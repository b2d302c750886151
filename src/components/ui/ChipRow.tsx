import { Children } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/design/tokens';

/** Wraps small chips, whose touch targets already space the lines apart. */
export function ChipRow(props: Omit<ViewProps, 'style'>) {
  const isEmpty = Children.toArray(props.children).length === 0;
  return isEmpty ? null : <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
