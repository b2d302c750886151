import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { Limitation } from '@/hooks/useLiveCheckPermissions';

import { OverlayChip } from './OverlayChip';

export function FallbackNotice({ reason }: { reason: Limitation | 'cameraFailed' }) {
  const { t } = useTranslation('liveCheck', { keyPrefix: 'fallback' });
  const styles = useStyles();
  const isDenied = reason === 'cameraDenied' || reason === 'microphoneDenied';
  return (
    <Row gap="sm" style={styles.notice}>
      <Text variant="caption" color="onHero" maxFontSizeMultiplier={1.3} style={styles.text}>
        {t(reason)}
      </Text>
      {isDenied && <OverlayChip label={t('openSettings')} onPress={() => Linking.openSettings()} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.captionOverlay,
  },
  text: { flex: 1 },
}));
