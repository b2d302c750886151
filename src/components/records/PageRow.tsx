import { useTranslation } from 'react-i18next';

import { LocalFileTile } from '@/components/media/Attachments';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import type { LocalFile } from '@/platform/files';

const THUMBNAIL_SIZE = 72;

interface PageRowProps {
  file: LocalFile;
  /** Starts at 1. */
  pageNumber: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function PageRow({ file, pageNumber, onMoveUp, onRemove }: PageRowProps) {
  const { t } = useTranslation('records');
  const buttons = (
    <Row gap="none">
      {pageNumber > 1 && (
        <IconButton
          icon="arrow-up"
          tone="plain"
          label={t('pages.moveUp', { pageNumber })}
          onPress={onMoveUp}
        />
      )}
      <IconButton
        icon="trash-outline"
        tone="plain"
        label={t('pages.remove', { pageNumber })}
        onPress={onRemove}
      />
    </Row>
  );
  return (
    <ListRow
      leading={<LocalFileTile file={file} size={THUMBNAIL_SIZE} />}
      title={t('pages.number', { pageNumber })}
      trailing={buttons}
    />
  );
}
