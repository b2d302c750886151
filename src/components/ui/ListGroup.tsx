import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

interface ListGroupProps {
  children: ReactNode;
  /** `plain` draws only the dividers, for use in a sheet. `danger` has a red outline. */
  variant?: 'card' | 'plain' | 'danger';
}

/** Rows in one card, separated by dividers. */
export function ListGroup({ children, variant = 'card' }: ListGroupProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        variant !== 'plain' && [styles.sides, styles.first, styles.last],
        variant === 'danger' && styles.danger,
      ]}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface ListGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a `ListGroup` card, for virtualized lists. */
export function ListGroupItem({ children, isFirst, isLast }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sides: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  danger: { borderColor: colors.danger },
  divider: { height: 1, backgroundColor: colors.border },
}));
