import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { MAX_FILE_MEGABYTES } from '@/config/limits';
import { CameraDeniedError, type FileSource, type LocalFile } from '@/platform/files';
import { usePlatformServices } from '@/platform/PlatformServices';

const BYTES_PER_MEGABYTE = 2 ** 20;

function isTooLarge(file: LocalFile): boolean {
  return file.sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;
}

/** Rounds up, so that a file just over the limit is not shown as equal to it. */
function getMegabytes(file: LocalFile): number {
  return Math.ceil((file.sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10;
}

/**
 * `pickFiles` resolves to the files that can be uploaded, and never rejects. The caller renders
 * `dialogs`, which explains a denied permission or a file over the size limit.
 */
export function useFilePicker() {
  const { t } = useTranslation('media');
  const { filePicker } = usePlatformServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [oversizedFiles, setOversizedFiles] = useState<LocalFile[]>([]);

  async function pickFiles(source: FileSource, maxCount = 1): Promise<LocalFile[]> {
    try {
      const files = await filePicker.pickFiles(source, maxCount);
      setOversizedFiles(files.filter(isTooLarge));
      const acceptedFiles = files.filter((file) => !isTooLarge(file));
      // The document picker has no selection limit.
      if (acceptedFiles.length > maxCount) showToast(t('tooMany', { count: maxCount }), 'info');
      return acceptedFiles.slice(0, maxCount);
    } catch (error) {
      if (error instanceof CameraDeniedError) setIsCameraDenied(true);
      else showToast(t('pickFailed'), 'error');
      return [];
    }
  }

  function openSettings() {
    setIsCameraDenied(false);
    void Linking.openSettings();
  }

  const dialogs = (
    <>
      <ConfirmDialog
        isOpen={isCameraDenied}
        title={t('cameraDenied.title')}
        message={t('cameraDenied.message')}
        confirmLabel={t('cameraDenied.confirm')}
        onConfirm={openSettings}
        onCancel={() => setIsCameraDenied(false)}
      />
      <Dialog
        isOpen={oversizedFiles.length > 0}
        title={t('tooLarge.title', { count: oversizedFiles.length })}
        onClose={() => setOversizedFiles([])}
      >
        {oversizedFiles.map((file) => (
          <Text key={file.uri}>
            {t('tooLarge.size', { name: file.name, megabytes: getMegabytes(file) })}
          </Text>
        ))}
        <Text color="textMuted">{t('tooLarge.advice', { limit: MAX_FILE_MEGABYTES })}</Text>
        <Button label={t('tooLarge.dismiss')} onPress={() => setOversizedFiles([])} />
      </Dialog>
    </>
  );

  return { pickFiles, dialogs };
}
