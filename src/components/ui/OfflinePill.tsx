import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/design/tokens';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Badge } from './Badge';

export function OfflinePill() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <View role="status" aria-live="polite" style={styles.container}>
      <Badge tone="warning" icon="cloud-offline" label={t('states.offlinePill')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
