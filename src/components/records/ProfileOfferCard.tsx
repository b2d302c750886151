import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatWeight } from '@/domain/weight';
import { useAnswerProfileOffer } from '@/hooks/useRecords';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { ProfileOffer } from '@/network/generated';

interface ProfileOfferCardProps {
  recordId: string;
  offer: ProfileOffer;
  petName: string;
}

/** Offers the record's allergies and weight for the profile. With both, each can be unchecked. */
export function ProfileOfferCard({ recordId, offer, petName }: ProfileOfferCardProps) {
  const { t } = useTranslation('records');
  const unit = useWeightUnit();
  const answerOffer = useAnswerProfileOffer(recordId);
  const [answer, setAnswer] = useState({ acceptsAllergies: true, acceptsWeight: true });

  const facts: { key: keyof typeof answer; text: string }[] = [];
  if (offer.allergies.length > 0) {
    const allergies = offer.allergies.join(', ');
    facts.push({ key: 'acceptsAllergies', text: t('offer.allergies', { allergies }) });
  }
  if (offer.weightKg !== null) {
    const weight = formatWeight(offer.weightKg, unit);
    facts.push({ key: 'acceptsWeight', text: t('offer.weight', { weight }) });
  }

  function acceptOffer() {
    // This card unmounts on success, after which `mutate` would skip its callbacks.
    answerOffer.mutateAsync(answer).then(
      () => showToast(t('offer.saved', { name: petName })),
      () => undefined,
    );
  }

  return (
    <Card variant="tinted" style={{ gap: 4 }}>
      <Text role="heading" variant="subheading">
        {t('offer.title', { name: petName })}
      </Text>
      {facts.map(({ key, text }) =>
        facts.length === 1 ? (
          <Text key={key}>{text}</Text>
        ) : (
          <ListRow
            key={key}
            isCompact
            role="checkbox"
            title={text}
            isSelected={answer[key]}
            trailing={<SelectionMark isSelected={answer[key]} />}
            onPress={() => setAnswer({ ...answer, [key]: !answer[key] })}
          />
        ),
      )}
      <ErrorNotice error={answerOffer.error} />
      <ChipRow>
        <Chip
          isSelected
          label={t('offer.accept')}
          isDisabled={answerOffer.isPending || !facts.some(({ key }) => answer[key])}
          onPress={acceptOffer}
        />
        <Chip
          label={t('offer.decline')}
          isDisabled={answerOffer.isPending}
          onPress={() => answerOffer.mutate({ acceptsAllergies: false, acceptsWeight: false })}
        />
      </ChipRow>
    </Card>
  );
}
