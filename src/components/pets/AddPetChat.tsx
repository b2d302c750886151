import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/billing/usePremiumGate';
import { Answer } from '@/components/chat/Answer';
import { AnswerFailure } from '@/components/chat/AnswerFailure';
import { ChatFrame } from '@/components/chat/ChatFrame';
import { Composer } from '@/components/chat/Composer';
import { FollowUpOptions } from '@/components/chat/FollowUpOptions';
import { OwnerBubble } from '@/components/chat/OwnerBubble';
import { TypingIndicator } from '@/components/chat/TypingIndicator';
import { EaseIn } from '@/components/ui/EaseIn';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/design/tokens';
import {
  isSavable,
  useIntakeConversation,
  useSaveDraft,
  type SavableDraft,
} from '@/hooks/usePetIntake';
import { hasErrorCode } from '@/network/ApiError';
import { usePetIntakeStore } from '@/stores/petIntakeStore';

import { AddPetHeader } from './AddPetHeader';
import { PetDraftCard } from './PetDraftCard';

interface AddPetChatProps {
  /** Given when the chat is its own screen. Without it, the chat fills the first tab. */
  onSaved?: () => void;
}

export function AddPetChat({ onSaved }: AddPetChatProps) {
  const { t } = useTranslation('pets');
  const { entries, question, draft, symptomTexts } = usePetIntakeStore();
  const { sendText, retry, isPending, error } = useIntakeConversation();
  const saveDraft = useSaveDraft();
  const scrollView = useRef<ScrollView>(null);
  const lastEntry = entries.at(-1);
  const isEmergency = lastEntry?.type === 'emergency';
  useAnnouncement(isEmergency ? lastEntry.answer.text : question?.text);

  useEffect(() => {
    if (isEmergency) Keyboard.dismiss();
  }, [isEmergency]);

  // An emergency answer scrolls its own banner into view instead.
  function revealQuestion() {
    if (!isEmergency) scrollView.current?.scrollToEnd();
  }

  function savePet(savableDraft: SavableDraft) {
    saveDraft.mutate(savableDraft, {
      onSuccess: onSaved,
      onError: (saveError) => {
        if (!hasErrorCode(saveError, 'pet_limit_reached')) return;
        openPaywall('petLimit', () => savePet(savableDraft));
      },
    });
  }

  return (
    <ChatFrame header={<AddPetHeader hasBackButton={!!onSaved} />} hasTabBar={!onSaved}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        onContentSizeChange={revealQuestion}
        onLayout={revealQuestion}
      >
        <Text>{t('intake.greeting')}</Text>
        {entries.map((entry, index) => {
          if (entry.type === 'owner') return <OwnerBubble key={index} text={entry.text} />;
          if (entry.type === 'assistant') return <Text key={index}>{entry.text}</Text>;
          return (
            <View
              key={index}
              onLayout={(event) => scrollView.current?.scrollTo({ y: event.nativeEvent.layout.y })}
            >
              <Answer content={entry.answer} petName={draft?.name} />
            </View>
          );
        })}
        {symptomTexts.length > 0 && !isEmergency && (
          <Notice icon="bookmark">{t('intake.symptomKept')}</Notice>
        )}
        {isSavable(draft) && (
          <EaseIn>
            <PetDraftCard
              draft={draft}
              isSaving={saveDraft.isPending}
              isDisabled={isPending}
              error={saveDraft.error}
              onSave={() => savePet(draft)}
            />
          </EaseIn>
        )}
        {question && <Text>{question.text}</Text>}
        {question?.followUp && <FollowUpOptions followUp={question.followUp} onSelect={sendText} />}
        {isPending && <TypingIndicator />}
        {error && <AnswerFailure error={error} onRetry={retry} />}
      </ScrollView>
      <Composer placeholder={t('intake.placeholder')} onSend={sendText} />
    </ChatFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
