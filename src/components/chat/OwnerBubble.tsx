import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { Tool } from '@/network/generated';

export function OwnerBubble({ text, tool }: { text: string; tool?: Tool | null }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  if (text) {
    return (
      <View style={styles.bubble}>
        <Text selectable color="onPrimary">
          {text}
        </Text>
      </View>
    );
  }
  if (tool !== 'symptom') return null;
  return (
    <Row justify="flex-end">
      <Badge icon="pulse" label={t('tools.symptomCheck')} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));
