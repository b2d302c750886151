import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/design/tokens';

import { Chip } from './Chip';
import type { SingleChoiceProps } from './choices';

/** A horizontally scrolling filter. It extends over the screen's side padding. */
export function FilterChips<Value>({ label, choices, value, onChange }: SingleChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {choices.map((choice, index) => (
        <Chip
          key={index}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
