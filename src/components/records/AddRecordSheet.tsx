import { useTranslation } from 'react-i18next';

import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import type { SheetState } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_ATTACHMENT_COUNT, MAX_FILE_MEGABYTES } from '@/config/limits';
import type { LocalFile } from '@/platform/files';

interface AddRecordSheetProps {
  sheet: SheetState;
  petName: string;
  onPick: (files: LocalFile[]) => void;
}

export function AddRecordSheet({ sheet, petName, onPick }: AddRecordSheetProps) {
  const { t } = useTranslation('records');
  return (
    <FileSourceSheet
      sheet={sheet}
      title={t('addTitle', { name: petName })}
      sources={['camera', 'library', 'document']}
      maxCount={MAX_ATTACHMENT_COUNT}
      onPick={onPick}
    >
      <Text variant="caption" color="textMuted">
        {t('addHint', { limit: MAX_FILE_MEGABYTES })}
      </Text>
    </FileSourceSheet>
  );
}
