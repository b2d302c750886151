import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TRIAGE_APPEARANCE } from '@/components/chat/triageAppearance';
import { FindVetButton } from '@/components/emergency/FindVetButton';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { LiveCheck } from '@/hooks/useLiveCheck';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { AnswerContent } from '@/network/generated';

import { ReplyOptions } from './ReplyOptions';
import { useIsShortWindow } from './useIsShortWindow';

// Longer captions use smaller type, so that the picture stays in view.
const MAX_LARGE_CAPTION_LENGTH = 110;

interface CaptionPanelProps {
  check: LiveCheck;
  /** The words that the owner is still speaking. */
  transcript: string;
  onSend: (text: string) => void;
}

export function CaptionPanel({ check, transcript, onSend }: CaptionPanelProps) {
  const { t } = useTranslation(['liveCheck', 'common']);
  const styles = useStyles();
  const { phase, reply, ownerText, isUnanswered, error } = check;
  const ownerCaption = transcript || ownerText;
  const answer = phase === 'live' && !isUnanswered ? reply?.answer : undefined;

  function getCaption(): string {
    if (phase === 'saving') return t('saving');
    if (!reply) return t('connecting');
    if (!isUnanswered) return reply.caption;
    return error ? getErrorMessage(error) : t('thinking');
  }
  const caption = getCaption();
  const isShortWindow = useIsShortWindow();
  const isCompact = isShortWindow || caption.length > MAX_LARGE_CAPTION_LENGTH;

  return (
    <Column gap="sm" style={styles.panel}>
      <ScrollView key={caption} persistentScrollbar keyboardShouldPersistTaps="handled">
        <Column gap="sm">
          {ownerCaption ? (
            <Text
              variant="caption"
              color="onHeroMuted"
              numberOfLines={isShortWindow ? 1 : 2}
              ellipsizeMode="head"
            >
              {t('ownerCaption', { text: ownerCaption })}
            </Text>
          ) : null}
          {answer?.triage && <TriageBadge level={answer.triage} />}
          <Text aria-live="polite" variant={isCompact ? 'body' : 'lead'} color="onHero">
            {caption}
          </Text>
          {answer?.followUp && <ReplyOptions followUp={answer.followUp} onSelect={onSend} />}
          {answer?.triage && (
            <Text variant="footnote" color="onHeroMuted">
              {t('common:vetDisclaimer')}
            </Text>
          )}
        </Column>
      </ScrollView>
      {isUnanswered && error && ownerText && (
        <Button
          label={t('common:actions.retry')}
          variant="onHero"
          onPress={() => onSend(ownerText)}
        />
      )}
      {(answer?.offersEmergencyVet || (isUnanswered && error)) && (
        <FindVetButton variant="danger" />
      )}
      {answer?.triage && (
        <Button
          label={t('controls.seeSummary')}
          variant="onHero"
          onPress={() => check.session.end('finished')}
        />
      )}
    </Column>
  );
}

function TriageBadge({ level }: { level: NonNullable<AnswerContent['triage']> }) {
  const { t } = useTranslation('chat');
  const { tone, icon } = TRIAGE_APPEARANCE[level];
  return (
    <Row>
      <Badge tone={tone} icon={icon} label={t(`triage.${level}.badge`)} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.captionOverlay,
  },
}));
