import type { ReactElement, ReactNode } from 'react';

import { usePoints } from '@/hooks/usePoints';
import { t } from '@/i18n';
import type { PointDetail } from '@/services/generated/api';

import { EmptyState } from './EmptyState';
import { IconSquare } from './IconSquare';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';

interface PointListProps {
  header?: ReactNode;
  /** Makes the rows the options of a picker. Null while nothing is chosen. */
  selectedId?: string | null;
  onSelect(point: PointDetail): void;
  /** The action of the empty state. */
  onAdd?(): void;
}

export function PointList({ header, selectedId, onSelect, onAdd }: PointListProps): ReactElement {
  const query = usePoints();
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(point) => (
        <ListRow
          leading={<IconSquare icon="location-outline" />}
          title={point.name}
          subtitle={point.methods.map((method) => t(`clock.methods.${method}.name`)).join(' · ')}
          isSelected={selectedId === undefined ? undefined : point.id === selectedId}
          onPress={() => onSelect(point)}
        />
      )}
      empty={
        <EmptyState
          icon="location-outline"
          title={t('points.emptyTitle')}
          message={t('points.emptyMessage')}
          action={onAdd && { label: t('points.addFirst'), icon: 'add', onPress: onAdd }}
        />
      }
    />
  );
}
