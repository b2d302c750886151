import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import type { ScannedIngredient } from '@/network/generated';

import { IngredientRow } from './IngredientRow';

/** The vitamins and minerals, collapsed into one row until it is pressed. */
export function SupplementList({ supplements }: { supplements: ScannedIngredient[] }) {
  const { t } = useTranslation('nutrition');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          title={t('result.supplements')}
          subtitle={t('result.supplementCount', { count: supplements.length })}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
        />
      </Touchable>
      {isExpanded && supplements.map((item) => <IngredientRow key={item.name} ingredient={item} />)}
    </ListGroup>
  );
}
