import type { ReactElement, ReactNode } from 'react';

import { useUnits, type UnitKind } from '@/hooks/useUnits';
import { t } from '@/i18n';
import type { UnitSummary } from '@/services/generated/api';

import { EmptyState } from './EmptyState';
import { IconSquare } from './IconSquare';
import { ListRow } from './ListRow';
import { PagedList } from './PagedList';

export const UNIT_ICONS = {
  department: { icon: 'business-outline', tone: 'info' },
  title: { icon: 'ribbon-outline', tone: 'orange' },
} as const;

interface UnitListProps {
  kind: UnitKind;
  header?: ReactNode;
  /** Makes the rows the options of a picker. Null while nothing is chosen. */
  selectedId?: string | null;
  onSelect(unit: UnitSummary): void;
  /** The action of the empty state. */
  onAdd?(): void;
}

export function UnitList({
  kind,
  header,
  selectedId,
  onSelect,
  onAdd,
}: UnitListProps): ReactElement {
  const query = useUnits(kind);
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(unit) => (
        <ListRow
          leading={<IconSquare {...UNIT_ICONS[kind]} />}
          title={unit.name}
          subtitle={t('organization.employeeCount', { count: unit.employeeCount })}
          isSelected={selectedId === undefined ? undefined : unit.id === selectedId}
          onPress={() => onSelect(unit)}
        />
      )}
      empty={
        <EmptyState
          {...UNIT_ICONS[kind]}
          title={t(`organization.${kind}.emptyTitle`)}
          message={t(`organization.${kind}.emptyMessage`)}
          action={
            onAdd && { label: t(`organization.${kind}.addFirst`), icon: 'add', onPress: onAdd }
          }
        />
      }
    />
  );
}
