import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/design/theme';

import { MediaImage } from './MediaImage';
import { ZoomableView, type ZoomHandle } from './ZoomableView';

interface MediaViewerProps {
  mediaId: string;
  filePageCount: number;
  /** The media ids of the photos that follow the file's own pages. */
  laterIds: string[];
}

export function MediaViewer({ mediaId, filePageCount, laterIds }: MediaViewerProps) {
  const { t } = useTranslation(['media', 'common']);
  const { colors } = useTheme();
  const zoomHandle = useRef<ZoomHandle>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const [attemptCount, setAttemptCount] = useState(1);
  const pageCount = filePageCount + laterIds.length;
  const laterId = laterIds[pageNumber - filePageCount - 1];
  const pageLabel = t('viewer.page', { pageNumber, pageCount });

  function changePage(direction: number) {
    setPageNumber((current) => Math.min(Math.max(current + direction, 1), pageCount));
  }

  const zoomButton = (
    <IconButton
      icon="search"
      label={t('viewer.zoom')}
      onPress={() => zoomHandle.current?.toggleZoom()}
    />
  );
  const pager = (
    <Row justify="center" gap="lg">
      <IconButton
        icon="chevron-back"
        label={t('viewer.previous')}
        isDisabled={pageNumber === 1}
        onPress={() => changePage(-1)}
      />
      <Text variant="bodyStrong" aria-live="polite">
        {pageLabel}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('viewer.next')}
        isDisabled={pageNumber === pageCount}
        onPress={() => changePage(1)}
      />
    </Row>
  );
  const hint = (
    <Text variant="caption" color="textMuted" align="center">
      {t('viewer.hint')}
    </Text>
  );

  return (
    <Screen
      header={<BackHeader title={t('viewer.title')} actions={zoomButton} />}
      footer={pageCount > 1 ? pager : hint}
    >
      <ZoomableView key={`${pageNumber}:${attemptCount}`} ref={zoomHandle} onSwipe={changePage}>
        <MediaImage
          mediaId={laterId ?? mediaId}
          pageNumber={laterId ? 1 : pageNumber}
          label={pageLabel}
          contentFit="contain"
          placeholder={
            <ActivityIndicator aria-label={t('common:states.loading')} color={colors.primary} />
          }
          fallback={
            <EmptyState
              icon="alert-circle-outline"
              tone="danger"
              title={t('common:states.errorTitle')}
              message={t('viewer.failed')}
              action={{
                label: t('common:actions.retry'),
                onPress: () => setAttemptCount(attemptCount + 1),
              }}
            />
          }
          style={StyleSheet.absoluteFill}
        />
      </ZoomableView>
    </Screen>
  );
}
