import { Fragment, useState, type ReactElement, type ReactNode } from 'react';

import type { PagedQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import type { Page } from './PagedList';
import { SectionFallback } from './SectionFallback';

const FURTHER_ROW_COUNT = 10;

interface SectionRowsProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem(item: Item): ReactElement;
  /** A compact `EmptyState`. */
  empty: ReactNode;
  initialRowCount?: number;
}

/** The first rows of a paged list, for a section of a scrolling screen. */
export function SectionRows<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  initialRowCount = 5,
}: SectionRowsProps<Item>): ReactNode {
  const [rowCount, setRowCount] = useState(initialRowCount);
  if (!query.data) return <SectionFallback query={query} />;
  const items = query.data.pages.flatMap((page) => page.items);
  if (items.length === 0) return empty;

  function showMoreRows(): void {
    const nextRowCount = rowCount + FURTHER_ROW_COUNT;
    setRowCount(nextRowCount);
    if (nextRowCount > items.length && query.hasNextPage) void query.fetchNextPage();
  }

  return (
    <ListCard>
      {items.slice(0, rowCount).map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {(items.length > rowCount || query.hasNextPage) && (
        <ListRow
          title={t('staff.showMore')}
          titleColor="accent"
          hasChevron={false}
          onPress={showMoreRows}
        />
      )}
    </ListCard>
  );
}
