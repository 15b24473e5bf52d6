import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Returns the whole `FormScreen`. */
  children(data: Data): ReactElement;
}

/** Mounts a form once the record that supplies its default values has loaded. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
