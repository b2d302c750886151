import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddRecordSheet } from '@/components/records/AddRecordSheet';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet, useSheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_ATTACHMENT_COUNT } from '@/config/limits';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { RecordFiles } from '@/domain/records';
import { useRecordUploader } from '@/hooks/useRecordUploads';
import { useSendMessage } from '@/hooks/useSendMessage';
import type { PetResponse } from '@/network/generated';

import { useChatTools, type ChatTool } from './useChatTools';

/** The "+" button and its sheet. */
export function ToolMenu({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const sheet = useSheet();
  const recordSheet = useSheet();
  const sendMessage = useSendMessage();
  const { uploadRecords } = useRecordUploader();
  const tools = useChatTools(pet, recordSheet.open);
  const getTools = (placement: ChatTool['placement']) =>
    tools.filter((tool) => tool.placement === placement);
  const selectTool = (tool: ChatTool) => sheet.closeAndRun(tool.onSelect);

  function saveRecords(records: RecordFiles[]) {
    const files = records.flat();
    // A message files each attachment as its own record, so it cannot carry a record's pages.
    if (files.length === records.length && files.length <= MAX_ATTACHMENT_COUNT) {
      sendMessage(pet.id, { text: '', tool: 'record', files });
    } else {
      uploadRecords(pet.id, records);
      router.navigate('/records');
    }
  }

  return (
    <>
      <IconButton icon="add" tone="solid" label={t('tools.open')} onPress={sheet.open} />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('tools.title')}>
        {getTools('hero').map((tool) => (
          <Card key={tool.title} variant="hero" style={styles.hero}>
            <ListRow
              leading={<IconTile icon={tool.icon} tone="hero" iconColor="accent" />}
              title={tool.title}
              titleColor="onHero"
              subtitle={tool.subtitle}
              subtitleColor="onHeroMuted"
              trailing={<Icon name="arrow-forward" color="onHero" />}
              onPress={() => selectTool(tool)}
            />
          </Card>
        ))}
        <ListGroup variant="plain">
          {getTools('row').map((tool) => (
            <ListRow
              key={tool.title}
              icon={tool.icon}
              title={tool.title}
              subtitle={tool.subtitle}
              isDisabled={tool.isDisabled}
              trailing={
                tool.isLocked ? (
                  <Badge tone="warning" icon="lock-closed" label={t('common:premium')} />
                ) : undefined
              }
              onPress={() => selectTool(tool)}
            />
          ))}
        </ListGroup>
        <Row gap="sm" align="stretch">
          {getTools('tile').map((tool) => (
            <Touchable
              key={tool.title}
              disabled={tool.isDisabled}
              onPress={() => selectTool(tool)}
              style={styles.tile}
            >
              <Icon name={tool.icon} size={24} />
              <Text variant="captionStrong" align="center">
                {tool.title}
              </Text>
            </Touchable>
          ))}
        </Row>
      </Sheet>
      <AddRecordSheet sheet={recordSheet} petName={pet.name} onSave={saveRecords} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { paddingVertical: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
