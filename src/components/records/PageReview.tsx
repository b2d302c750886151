import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilePicker } from '@/components/media/useFilePicker';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { BackHeader, navigateBack } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { MAX_PAGE_COUNT } from '@/config/limits';
import type { RecordFiles } from '@/domain/records';
import type { FileSource, LocalFile } from '@/platform/files';
import type { PageDraft } from '@/stores/recordPageStore';

import { PageRow } from './PageRow';

function swapWithPrevious(pages: LocalFile[], index: number): LocalFile[] {
  const swappedPair = pages.slice(index - 1, index + 1).reverse();
  return [...pages.slice(0, index - 1), ...swappedPair, ...pages.slice(index + 1)];
}

/** Lets the owner add, order and remove the photographed pages of a record before saving it. */
export function PageReview({ draft }: { draft: PageDraft }) {
  const { t } = useTranslation(['records', 'media']);
  const { pickFiles, dialogs } = useFilePicker();
  const [pages, setPages] = useState(draft.pages);
  const [isPicking, setIsPicking] = useState(false);
  const [savedRecords, setSavedRecords] = useState<RecordFiles[] | null>(null);
  const count = pages.length;

  // An effect, because the discard guard must be disabled before the screen is removed.
  useEffect(() => {
    if (!savedRecords) return;
    navigateBack();
    draft.onSave(savedRecords);
  }, [draft, savedRecords]);

  async function addPages(source: FileSource) {
    setIsPicking(true);
    const files = await pickFiles(source, MAX_PAGE_COUNT - count);
    setPages((current) => [...current, ...files]);
    setIsPicking(false);
  }

  function saveRecords(records: RecordFiles[]) {
    setSavedRecords((current) => current ?? records);
  }

  const footer = count > 0 && (
    <>
      <Button
        label={t('pages.save', { count })}
        isLoading={isPicking}
        onPress={() => saveRecords([pages])}
      />
      {count > 1 && (
        <Button
          label={t('pages.saveSeparately', { count })}
          variant="text"
          isDisabled={isPicking}
          onPress={() => saveRecords(pages.map((page) => [page]))}
        />
      )}
    </>
  );

  return (
    <Screen header={<BackHeader title={t('pages.title')} />} footer={footer} isOfflinePillHidden>
      <ScreenScrollView>
        <Text color="textMuted">{t(count > 0 ? 'pages.hint' : 'pages.empty')}</Text>
        {count > 0 && (
          <ListGroup>
            {pages.map((file, index) => (
              <PageRow
                key={file.uri}
                file={file}
                pageNumber={index + 1}
                onMoveUp={() => setPages(swapWithPrevious(pages, index))}
                onRemove={() => setPages(pages.filter((page) => page !== file))}
              />
            ))}
          </ListGroup>
        )}
        {count < MAX_PAGE_COUNT ? (
          <ListGroup>
            <ListRow
              icon="camera"
              title={t(count > 0 ? 'pages.takeAnother' : 'media:sources.camera')}
              isDisabled={isPicking}
              onPress={() => void addPages('camera')}
            />
            <ListRow
              icon="images"
              title={t('media:sources.library')}
              isDisabled={isPicking}
              onPress={() => void addPages('library')}
            />
          </ListGroup>
        ) : (
          <Notice tone="neutral">{t('pages.limit', { limit: MAX_PAGE_COUNT })}</Notice>
        )}
      </ScreenScrollView>
      {dialogs}
      <DiscardGuard isEnabled={count > 0 && !savedRecords} />
    </Screen>
  );
}
