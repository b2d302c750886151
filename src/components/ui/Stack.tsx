import { View, type FlexAlignType, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/design/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

/** Lays its children out from top to bottom. */
export function Column({ gap = 'md', align, justify, fill, wrap, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Lays its children out side by side, centered vertically by default. */
export function Row({ align = 'center', style, ...props }: StackProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
