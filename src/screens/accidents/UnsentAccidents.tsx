import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ListCard';
import { OutboxEntryRow } from '@/components/OutboxEntryRow';
import { useUnsentEntries } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { createAccident } from '@/services/operations/accidents';

/** The reports that wait on this phone. A refused one can be edited. */
export function UnsentAccidents(): ReactElement | null {
  const navigation = useNavigation();
  const entries = useUnsentEntries(createAccident);
  if (entries.length === 0) return null;
  return (
    <ListCard>
      {entries.map((entry) => {
        const editAction = {
          label: t('common.edit'),
          onPress: () => navigation.navigate('AccidentForm', { entryId: entry.id }),
        };
        return (
          <OutboxEntryRow
            key={entry.id}
            entry={entry}
            action={entry.state === 'failed' ? editAction : undefined}
          />
        );
      })}
    </ListCard>
  );
}
