import { StyleSheet, View } from 'react-native';

import { PlanNotice } from '@/components/billing/PlanNotice';
import { WritablePetOnly } from '@/components/billing/WritablePetOnly';
import { EmergencyButton } from '@/components/emergency/EmergencyButton';
import { PetSwitcher } from '@/components/pets/PetSwitcher';
import { HeaderBar } from '@/components/ui/Headers';
import type { PetResponse } from '@/network/generated';

import { ChatFrame } from './ChatFrame';
import { Conversation } from './Conversation';
import { PetComposer } from './PetComposer';

export function PetChat({ pet }: { pet: PetResponse }) {
  const header = (
    <HeaderBar>
      <PetSwitcher variant="header" />
      <EmergencyButton />
    </HeaderBar>
  );
  return (
    <ChatFrame header={header} hasTabBar>
      <PlanNotice />
      <View style={styles.conversation}>
        <Conversation key={pet.id} pet={pet} />
      </View>
      <WritablePetOnly pet={pet}>
        <PetComposer pet={pet} />
      </WritablePetOnly>
    </ChatFrame>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1, overflow: 'hidden' },
});
