import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import type { FileSource, LocalFile } from '@/platform/files';

import { useFilePicker } from './useFilePicker';

const SOURCE_ICONS = {
  camera: 'camera',
  library: 'images',
  document: 'document-attach',
} as const;

interface FileSourceSheetProps {
  sheet: SheetState;
  title: string;
  sources?: FileSource[];
  maxCount?: number;
  /** Called with at least one file, each within the size limit. */
  onPick: (files: [LocalFile, ...LocalFile[]], source: FileSource) => void;
  /** Shown under the sources. */
  children?: ReactNode;
}

/** Asks where a file comes from, then opens that picker. */
export function FileSourceSheet({
  sheet,
  title,
  sources = ['camera', 'library'],
  maxCount,
  onPick,
  children,
}: FileSourceSheetProps) {
  const { t } = useTranslation('media');
  const { pickFiles, dialogs } = useFilePicker();

  async function openPicker(source: FileSource) {
    const [firstFile, ...otherFiles] = await pickFiles(source, maxCount);
    if (firstFile) onPick([firstFile, ...otherFiles], source);
  }

  return (
    <>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={title}>
        <ListGroup variant="plain">
          {sources.map((source) => (
            <ListRow
              key={source}
              icon={SOURCE_ICONS[source]}
              title={t(`sources.${source}`)}
              onPress={() => sheet.closeAndRun(() => void openPicker(source))}
            />
          ))}
        </ListGroup>
        {children}
      </Sheet>
      {dialogs}
    </>
  );
}
