import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilePicker } from '@/components/media/useFilePicker';
import { showToast } from '@/components/ui/Toast';
import type { LiveCheck } from '@/hooks/useLiveCheck';
import { usePlatformServices } from '@/platform/PlatformServices';

const PHOTO_WIDTH = 960;

/** Sends a photo from the library in place of camera frames. The caller renders `dialogs`. */
export function useChosenPhoto({ session, runWithPickerOpen }: LiveCheck) {
  const { t } = useTranslation('media');
  const { encodeFrame } = usePlatformServices();
  const { pickFiles, dialogs } = useFilePicker();
  const [uri, setUri] = useState<string | null>(null);

  async function choosePhoto() {
    const [file] = await runWithPickerOpen(() => pickFiles('library'));
    if (!file) return;
    try {
      const jpeg = await encodeFrame(file.uri, PHOTO_WIDTH);
      session.sendFrame(jpeg, true);
      setUri(`data:image/jpeg;base64,${jpeg}`);
    } catch {
      showToast(t('pickFailed'), 'error');
    }
  }

  return { uri, choosePhoto, dialogs };
}
