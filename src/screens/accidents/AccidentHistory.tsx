import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { AccidentDetail, AccidentStatus } from '@/services/generated/api';
import { formatDateTime } from '@/utils/dates';

import { STATUS_TONES } from './tones';

const STATUS_ICONS: Record<AccidentStatus, IconName> = {
  open: 'alert-circle-outline',
  investigating: 'search-outline',
  closed: 'checkmark',
};

export function AccidentHistory({ accident }: { accident: AccidentDetail }): ReactElement {
  return (
    <Section label={t('accidents.history')}>
      <ListCard>
        <ListRow
          leading={<IconSquare icon="paper-plane-outline" tone="neutral" />}
          title={t('accidents.reportedBy', { name: accident.reporterName })}
          subtitle={formatDateTime(accident.createdAt)}
        />
        {accident.updates.map(({ id, status, authorName, createdAt, note }) => (
          <ListRow
            key={id}
            leading={<IconSquare icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />}
            title={t(`accidents.statuses.${status}`)}
            subtitle={`${authorName} · ${formatDateTime(createdAt)}`}
          >
            {note ? <Text variant="detail">{note}</Text> : null}
          </ListRow>
        ))}
      </ListCard>
    </Section>
  );
}
