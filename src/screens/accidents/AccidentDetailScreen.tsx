import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { DetailRow } from '@/components/DetailRow';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusPill } from '@/components/StatusPill';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useAccident } from '@/hooks/useAccidents';
import { useIsManager } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type { AccidentDetail } from '@/services/generated/api';
import { createAccidentUpdate } from '@/services/operations/accidents';
import { formatDateTime } from '@/utils/dates';

import { AccidentHistory } from './AccidentHistory';
import { StatusSheet } from './StatusSheet';
import { SEVERITY_TONES, STATUS_TONES } from './tones';

function AccidentFacts({ accident }: { accident: AccidentDetail }): ReactElement {
  const { severity, status, witnesses } = accident;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={accident.employeeName} size="medium" />}
        title={accident.employeeName}
        subtitle={t('accidents.injured')}
        trailing={
          <StatusPill label={t(`accidents.statuses.${status}`)} tone={STATUS_TONES[status]} />
        }
      />
      <DetailRow
        label={t('accidents.severity')}
        value={
          <StatusPill
            label={t(`accidents.severities.${severity}`)}
            tone={SEVERITY_TONES[severity]}
          />
        }
      />
      <DetailRow label={t('accidents.when')} value={formatDateTime(accident.occurredAt)} />
      <DetailRow label={t('accidents.location')} value={accident.location} />
      <DetailRow
        label={t('accidents.witnesses')}
        value={witnesses.join(', ') || t('accidents.noWitnesses')}
      />
      <DetailRow label={t('accidents.description')} value={accident.description} isStacked />
    </ListCard>
  );
}

export function AccidentDetailScreen({
  route,
}: StaticScreenProps<{ accidentId: string }>): ReactElement {
  const query = useAccident(route.params.accidentId);
  const isManager = useIsManager();
  const statusSheet = useSheet();
  return (
    <Screen
      header={<ScreenHeader title={t('accidents.detailTitle')} />}
      onRefresh={query.refetch}
      footer={
        isManager &&
        query.data && <Button label={t('accidents.update')} onPress={() => statusSheet.open()} />
      }
    >
      <QueryContent query={query}>
        {(accident) => (
          <>
            <UnsentEntries operations={[createAccidentUpdate]} />
            <AccidentFacts accident={accident} />
            <AccidentHistory accident={accident} />
            <StatusSheet
              key={statusSheet.key}
              accident={accident}
              isVisible={statusSheet.isVisible}
              onClose={statusSheet.close}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
