import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import type { SheetState } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { MAX_FILE_MEGABYTES, MAX_PAGE_COUNT } from '@/config/limits';
import { isImage, type RecordFiles } from '@/domain/records';
import type { FileSource, LocalFile } from '@/platform/files';
import { setPageDraft } from '@/stores/recordPageStore';

interface AddRecordSheetProps {
  sheet: SheetState;
  petName: string;
  onSave: (records: RecordFiles[]) => void;
}

export function AddRecordSheet({ sheet, petName, onSave }: AddRecordSheetProps) {
  const { t } = useTranslation('records');

  function addFiles(files: LocalFile[], source: FileSource) {
    const hasSeveralPhotos = files.length > 1 && files.every((file) => isImage(file.mimeType));
    if (source === 'camera' || hasSeveralPhotos) {
      setPageDraft({ pages: files, onSave });
      router.push('/records/new');
    } else {
      onSave(files.map((file) => [file]));
    }
  }

  return (
    <FileSourceSheet
      sheet={sheet}
      title={t('addTitle', { name: petName })}
      sources={['camera', 'library', 'document']}
      maxCount={MAX_PAGE_COUNT}
      onPick={addFiles}
    >
      <Text variant="caption" color="textMuted">
        {t('addHint', { limit: MAX_FILE_MEGABYTES })}
      </Text>
    </FileSourceSheet>
  );
}
