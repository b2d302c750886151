import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { PetSwitcher } from '@/components/pets/PetSwitcher';
import { HeaderBar } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/design/tokens';
import type { PetResponse } from '@/network/generated';

import { ChatFrame } from './ChatFrame';
import { Conversation } from './Conversation';
import { PetComposer } from './PetComposer';

export function PetChat({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('chat');
  const header = (
    <HeaderBar>
      <PetSwitcher variant="header" />
      <EmergencyButton />
    </HeaderBar>
  );
  return (
    <ChatFrame header={header} hasTabBar>
      <View style={styles.conversation}>
        <Conversation key={pet.id} pet={pet} />
      </View>
      {pet.status === 'active' ? (
        <PetComposer pet={pet} />
      ) : (
        <View style={styles.archivedNotice}>
          <Notice tone="neutral" icon="archive">
            {t('archived', { name: pet.name })}
          </Notice>
        </View>
      )}
    </ChatFrame>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1, overflow: 'hidden' },
  archivedNotice: { padding: spacing.md },
});
