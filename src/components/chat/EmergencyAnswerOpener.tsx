import { router, usePathname } from 'expo-router';
import { Keyboard } from 'react-native';

import { useSelectedPet } from '@/hooks/usePets';
import { useAnswerListener } from '@/hooks/useSendMessage';

/** Opens an emergency answer on its own screen, unless it is the last row of the chat in view. */
export function EmergencyAnswerOpener() {
  const isChatOpen = usePathname() === '/';
  const selectedPet = useSelectedPet();

  useAnswerListener(({ id, petId, triage }, isLast) => {
    const isInView = isChatOpen && petId === selectedPet?.id && isLast;
    if (triage !== 'emergency' || isInView) return;
    Keyboard.dismiss();
    router.navigate({ pathname: '/emergency-answer', params: { petId, messageId: id } });
  });
  return null;
}
