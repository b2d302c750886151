import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRecordUploader } from '@/hooks/useRecordUploads';
import { getErrorMessage } from '@/i18n/errorMessages';
import { removeUpload, type RecordUpload } from '@/stores/recordUploadStore';

export function RecordUploadCard({ upload }: { upload: RecordUpload }) {
  const { t } = useTranslation('records');
  const { retryUpload } = useRecordUploader();
  const { files, mediaIds } = upload;
  const count = files.length;
  const name = files[0]?.name ?? '';

  if (upload.error) {
    const actions = [
      <Chip key="retry" label={t('retry')} onPress={() => void retryUpload(upload)} />,
      <Chip key="remove" label={t('upload.remove')} onPress={() => removeUpload(upload)} />,
    ];
    return (
      <Notice tone="danger" actions={actions}>
        {t('upload.failed', { name, count, reason: getErrorMessage(upload.error) })}
      </Notice>
    );
  }
  return (
    <Card>
      <Row>
        <IconTile icon="cloud-upload" />
        <Column gap="sm" fill>
          <Text variant="bodyStrong" numberOfLines={1}>
            {t('upload.progress', { name, count })}
          </Text>
          <ProgressBar label={t('upload.progress', { name, count })} fraction={upload.progress} />
        </Column>
        {/* Once every file is stored, the record is being created and can only be deleted. */}
        {mediaIds.length < count && (
          <IconButton
            icon="close"
            tone="plain"
            label={t('upload.cancel', { name, count })}
            onPress={() => removeUpload(upload)}
          />
        )}
      </Row>
    </Card>
  );
}
