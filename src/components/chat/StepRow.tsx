import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

const STEP_ICONS = {
  neutral: { name: 'information-circle', color: 'primary' },
  do: { name: 'checkmark-circle', color: 'success' },
  avoid: { name: 'close-circle', color: 'danger' },
  call: { name: 'call', color: 'primary' },
  warning: { name: 'alert-circle', color: 'danger' },
} as const;

interface StepRowProps {
  tone: keyof typeof STEP_ICONS;
  children: ReactNode;
}

/** One instruction or warning sign, with the icon of its tone. */
export function StepRow({ tone, children }: StepRowProps) {
  return (
    <Row gap="sm" align="flex-start">
      <View style={styles.icon}>
        <Icon size={18} {...STEP_ICONS[tone]} />
      </View>
      <Text selectable style={styles.text}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
