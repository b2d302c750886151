import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroupItem } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { useScreenPadding } from '@/components/ui/Screen';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { formatRelativeDay } from '@/domain/dates';
import { useNutritionScans } from '@/hooks/useNutritionScans';
import type { NutritionScanResponse, PetResponse } from '@/network/generated';

import { VERDICT_APPEARANCE } from './ratingAppearance';

export function ScanHistory({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('nutrition');
  const query = useNutritionScans(pet.id);
  const padding = useScreenPadding();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryState query={query}>
      {(scans) =>
        scans.length === 0 ? (
          <EmptyState
            icon="nutrition"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage', { name: pet.name })}
            action={{
              label: t('history.emptyAction'),
              onPress: () => router.dismissTo('/nutrition'),
            }}
          />
        ) : (
          <FlashList
            data={scans}
            keyExtractor={(scan) => scan.id}
            contentContainerStyle={padding}
            refreshControl={refreshControl}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            renderItem={({ item, index }) => (
              <ListGroupItem isFirst={index === 0} isLast={index === scans.length - 1}>
                <ScanRow scan={item} />
              </ListGroupItem>
            )}
          />
        )
      }
    </QueryState>
  );
}

function ScanRow({ scan }: { scan: NutritionScanResponse }) {
  const { t } = useTranslation('nutrition');
  const { icon, tone } = VERDICT_APPEARANCE[scan.verdict];
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={scan.productName ?? t('unnamedFood')}
      subtitle={`${scan.headline} · ${formatRelativeDay(scan.createdAt)}`}
      onPress={() => router.push(`/nutrition/${scan.id}`)}
    />
  );
}
