import type { ReactElement } from 'react';

import { Text } from '@/components/Text';
import { useOutboxEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';

export function SyncState({ runId }: { runId: string }): ReactElement {
  const state = useOutboxEntries().find((entry) => entry.id === runId)?.state ?? 'local';
  return (
    <Text variant="detail" color={state === 'failed' ? 'danger' : 'secondary'}>
      {t(`patrols.run.syncStates.${state}`)}
    </Text>
  );
}
