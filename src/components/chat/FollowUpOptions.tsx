import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Column, Row } from '@/components/ui/Stack';
import type { FollowUp } from '@/network/generated';

interface FollowUpOptionsProps {
  followUp: FollowUp;
  /** Receives the text to send as the reply. */
  onSelect: (text: string) => void;
}

export function FollowUpOptions({ followUp, onSelect }: FollowUpOptionsProps) {
  const labels = followUp.options.map((option) => option.label);
  if (followUp.kind === 'checklist') return <Checklist labels={labels} onSelect={onSelect} />;
  return (
    <Row gap="sm" wrap>
      {labels.map((label) => (
        <Chip key={label} size="large" label={label} onPress={() => onSelect(label)} />
      ))}
    </Row>
  );
}

/** The last of `labels` is the server's "None of these". */
function Checklist({ labels, onSelect }: { labels: string[]; onSelect: (text: string) => void }) {
  const { t } = useTranslation('chat');
  const [checkedLabels, setCheckedLabels] = useState<string[]>([]);
  const noneLabel = labels.at(-1) ?? '';

  function toggleLabel(label: string) {
    setCheckedLabels((checked) =>
      checked.includes(label) ? checked.filter((other) => other !== label) : [...checked, label],
    );
  }

  return (
    <Column gap="sm">
      <ListGroup>
        {labels.slice(0, -1).map((label) => (
          <ListRow
            key={label}
            role="checkbox"
            title={label}
            isCompact
            isSelected={checkedLabels.includes(label)}
            trailing={<SelectionMark isSelected={checkedLabels.includes(label)} />}
            onPress={() => toggleLabel(label)}
          />
        ))}
      </ListGroup>
      {checkedLabels.length > 0 ? (
        <Button label={t('sendChecklist')} onPress={() => onSelect(checkedLabels.join('; '))} />
      ) : (
        <Button label={noneLabel} variant="secondary" onPress={() => onSelect(noneLabel)} />
      )}
    </Column>
  );
}
