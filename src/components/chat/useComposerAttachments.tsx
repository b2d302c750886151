import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LocalFileTile } from '@/components/media/Attachments';
import { FileSourceSheet } from '@/components/media/FileSourceSheet';
import { useFilePicker } from '@/components/media/useFilePicker';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useSheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_ATTACHMENT_COUNT } from '@/config/limits';
import { useTheme } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import type { FileSource, LocalFile } from '@/platform/files';

const PREVIEW_SIZE = 76;

interface Attachment {
  file: LocalFile;
  source: FileSource;
}

/** The files of the message being written, with the buttons that add them and their previews. */
export function useComposerAttachments() {
  const { t } = useTranslation('media');
  const photoSheet = useSheet();
  const allSourcesSheet = useSheet();
  const { pickFiles, dialogs } = useFilePicker();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  const freeCount = MAX_ATTACHMENT_COUNT - attachments.length;

  function addFiles(files: LocalFile[], source: FileSource) {
    const added = files.map((file) => ({ file, source }));
    setAttachments((current) => [...current, ...added].slice(0, MAX_ATTACHMENT_COUNT));
  }

  async function pickDocuments() {
    addFiles(await pickFiles('document', freeCount), 'document');
  }

  const showLimit = () => showToast(t('attach.limit', { count: MAX_ATTACHMENT_COUNT }), 'info');

  const renderButton = (icon: IconName, label: string, onPress: () => void) => (
    <IconButton
      icon={icon}
      tone="plain"
      label={label}
      onPress={freeCount > 0 ? onPress : showLimit}
    />
  );

  /** One button replaces the two while there is text, which needs the width. */
  function renderButtons(hasText: boolean) {
    if (hasText) return renderButton('attach', t('attach.any'), allSourcesSheet.open);
    return (
      <>
        {renderButton('camera-outline', t('attach.photo'), photoSheet.open)}
        {renderButton('attach', t('attach.document'), pickDocuments)}
      </>
    );
  }

  const previews = (
    <>
      {attachments.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          style={styles.previews}
          contentContainerStyle={styles.previewsContent}
        >
          {attachments.map((attachment, index) => (
            <Preview
              key={index}
              file={attachment.file}
              onRemove={() => setAttachments(attachments.filter((other) => other !== attachment))}
            />
          ))}
        </ScrollView>
      )}
      <FileSourceSheet
        sheet={photoSheet}
        title={t('attach.photo')}
        maxCount={freeCount}
        onPick={addFiles}
      />
      <FileSourceSheet
        sheet={allSourcesSheet}
        title={t('attach.any')}
        sources={['camera', 'library', 'document']}
        maxCount={freeCount}
        onPick={addFiles}
      />
      {dialogs}
    </>
  );

  return {
    files: attachments.map(({ file }) => file),
    hasOnlyDocuments:
      attachments.length > 0 && attachments.every(({ source }) => source === 'document'),
    clearFiles: () => setAttachments([]),
    renderButtons,
    previews,
  };
}

function Preview({ file, onRemove }: { file: LocalFile; onRemove: () => void }) {
  const { t } = useTranslation('media');
  const { colors } = useTheme();
  return (
    <View style={styles.preview}>
      <LocalFileTile file={file} size={PREVIEW_SIZE} />
      <Touchable
        aria-label={t('attach.remove', { name: file.name })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={[styles.removeMark, { backgroundColor: colors.primary }]}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { flexGrow: 0, flexShrink: 0 },
  previewsContent: { gap: spacing.xs, paddingHorizontal: spacing.md },
  preview: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
  },
  removeMark: { padding: spacing.xs, borderRadius: radii.pill },
});
