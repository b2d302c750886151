import { useTranslation } from 'react-i18next';

import { openPaywall } from '@/components/billing/usePremiumGate';
import { Answer } from '@/components/chat/Answer';
import { CitationChips } from '@/components/chat/CitationChips';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { formatFullDate } from '@/domain/dates';
import { useDeleteHealthCheck } from '@/hooks/useHealthChecks';
import { usePet } from '@/hooks/usePets';
import { useIsPetWritable } from '@/hooks/useSubscription';
import type { HealthCheckResponse } from '@/network/generated';

import { AreaDetail } from './AreaDetail';
import { AreaScoreRow } from './AreaScoreRow';
import { CheckActions } from './CheckActions';
import { ScoreCard } from './ScoreCard';

export function CheckResult({ check }: { check: HealthCheckResponse }) {
  const { t } = useTranslation(['healthCheck', 'chat', 'common']);
  const pet = usePet(check.petId);
  const isWritable = useIsPetWritable(pet);
  const deleteCheck = useDeleteHealthCheck(check);
  const { areas, citations, comparison, emergencyAnswer, isComparisonHidden } = check;
  const detailedAreas = areas
    .filter((area) => area.notes || area.photoId || area.previousPhotoId)
    .sort((first, second) => first.score - second.score);
  return (
    <>
      {emergencyAnswer && <Answer content={emergencyAnswer} petName={pet?.name} />}
      <ScoreCard check={check} petName={pet?.name ?? t('result.unnamedPet')} />
      <ListGroup>
        {areas.map((area) => (
          <AreaScoreRow key={area.area} area={area} />
        ))}
      </ListGroup>
      {isComparisonHidden && (
        <Notice
          icon="lock-closed"
          actions={<Chip label={t('result.showHidden')} onPress={() => openPaywall('history')} />}
        >
          {t('result.hiddenHint')}
        </Notice>
      )}
      {!comparison && !isComparisonHidden && (
        <Notice icon="calendar">{t('result.firstHint')}</Notice>
      )}
      {pet && isWritable && <CheckActions check={check} pet={pet} />}
      <Text variant="footnote" color="textMuted" align="center">
        {t('result.checkedOn', { date: formatFullDate(check.createdAt) })}
        {'\n'}
        {t('common:vetDisclaimer')}
      </Text>
      {detailedAreas.length > 0 && <SectionLabel>{t('result.details')}</SectionLabel>}
      {detailedAreas.map((area) => (
        <AreaDetail key={area.area} area={area} check={check} />
      ))}
      {citations.length > 0 && <CitationChips citations={citations} />}
      {citations.length === 0 && check.weakestArea && (
        <Badge tone="neutral" icon="information-circle" label={t('chat:generalGuidance')} />
      )}
      {isWritable && (
        <DeleteButton
          label={t('deletion.action')}
          title={t('deletion.title')}
          message={t('deletion.message')}
          deletion={deleteCheck}
        />
      )}
    </>
  );
}
