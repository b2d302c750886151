import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { HealthQuestionCard } from '@/components/pets/HealthQuestionCard';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/tokens';
import { useSendMessage } from '@/hooks/useSendMessage';
import { useIsPetWritable } from '@/hooks/useSubscription';
import type { PetResponse } from '@/network/generated';
import { usePetIntakeStore } from '@/stores/petIntakeStore';

/** The empty state of a pet's chat. */
export function ChatIntro({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('chat');
  const sendMessage = useSendMessage();
  const isWritable = useIsPetWritable(pet);
  const isHealthQuestionOpen = usePetIntakeStore((state) => state.healthQuestionPetId === pet.id);
  const { name } = pet;
  const questions = [t('intro.feedingQuestion', { name }), t('intro.vaccineQuestion', { name })];
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PetAvatar pet={pet} size={80} />
      {!isWritable && (
        <Text color="textMuted" align="center">
          {t('intro.readOnly', { name })}
        </Text>
      )}
      {isWritable && (
        <>
          <Column gap="sm" style={styles.texts}>
            <Text role="heading" variant="heading" align="center">
              {t('intro.title', { name })}
            </Text>
            <Text color="textMuted" align="center">
              {t('intro.message')}
            </Text>
          </Column>
          <Button
            label={t('intro.checkSymptom')}
            icon="pulse"
            style={styles.button}
            onPress={() => sendMessage(pet.id, { text: '', tool: 'symptom' })}
          />
          {isHealthQuestionOpen ? (
            <Column style={styles.card}>
              <HealthQuestionCard pet={pet} />
            </Column>
          ) : (
            <Column gap="none" align="center" style={styles.texts}>
              {questions.map((text) => (
                <Chip key={text} label={text} onPress={() => sendMessage(pet.id, { text })} />
              ))}
            </Column>
          )}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { width: '100%', maxWidth: 320 },
  card: { alignSelf: 'stretch' },
  button: { minWidth: 240, maxWidth: '100%' },
});
