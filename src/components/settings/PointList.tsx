import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/design/colors';

interface PointListProps<Key extends string> {
  points: readonly { key: Key; icon: IconName; tone?: Tone }[];
  getText: (path: `points.${Key}.${'title' | 'text'}`) => string;
}

/** The points of an explanation, each with an icon, a title and a text. */
export function PointList<Key extends string>({ points, getText }: PointListProps<Key>) {
  return (
    <ListGroup>
      {points.map(({ key, icon, tone }) => (
        <ListRow
          key={key}
          icon={icon}
          iconTone={tone}
          title={getText(`points.${key}.title`)}
          subtitle={getText(`points.${key}.text`)}
        />
      ))}
    </ListGroup>
  );
}
