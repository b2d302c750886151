import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/design/theme';
import { useShareAccountExport } from '@/hooks/useSharing';
import { getErrorMessage } from '@/i18n/errorMessages';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();
  const { mutate, isPending, error, progress, cancel } = useShareAccountExport();

  if (isPending) {
    const percent = Math.round(progress * 100);
    return (
      <ListRow
        leading={<ActivityIndicator aria-hidden color={colors.primary} style={{ width: 40 }} />}
        title={percent > 0 ? t('export.downloading', { percent }) : t('export.preparing')}
        subtitle={t('export.preparingHint')}
        trailing={
          <IconButton icon="close" tone="plain" label={t('export.cancel')} onPress={cancel} />
        }
      />
    );
  }
  return (
    <ListRow
      icon={error ? 'alert-circle' : 'download'}
      iconTone={error ? 'danger' : 'primary'}
      title={t('export.title')}
      subtitle={error ? getErrorMessage(error) : t('export.hint')}
      subtitleColor={error ? 'danger' : 'textMuted'}
      onPress={() => mutate()}
    />
  );
}
