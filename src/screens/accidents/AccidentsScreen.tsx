import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useAccidents } from '@/hooks/useAccidents';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import type { AccidentSummary } from '@/services/generated/api';
import { formatDateTime, formatMonth, getDatePart } from '@/utils/dates';

import { SEVERITY_TONES, STATUS_TONES } from './tones';
import { UnsentAccidents } from './UnsentAccidents';

const FILTERS = ['open', 'closed'] as const;

type Filter = (typeof FILTERS)[number];

function AccidentRow({ accident }: { accident: AccidentSummary }): ReactElement {
  const navigation = useNavigation();
  const { severity, status } = accident;
  return (
    <ListRow
      leading={<IconSquare icon="medkit-outline" tone={SEVERITY_TONES[severity]} />}
      title={accident.employeeName}
      subtitle={`${t(`accidents.severities.${severity}`)} · ${formatDateTime(accident.occurredAt)}`}
      trailing={
        <StatusPill label={t(`accidents.statuses.${status}`)} tone={STATUS_TONES[status]} />
      }
      onPress={() => navigation.navigate('AccidentDetail', { accidentId: accident.id })}
    >
      <Text variant="detail" color="secondary" numberOfLines={1}>
        {accident.location}
      </Text>
    </ListRow>
  );
}

export function AccidentsScreen(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const [filter, setFilter] = useState<Filter>('open');
  const query = useAccidents(isManager ? filter === 'closed' : undefined);
  const emptyKey = isManager ? filter : 'own';
  const reportAction = {
    label: t('accidents.report'),
    icon: 'add' as const,
    onPress: () => navigation.navigate('AccidentForm'),
  };
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t(isManager ? 'accidents.title' : 'accidents.ownTitle')}
          trailing={<IconButton variant="primary" {...reportAction} />}
        />
      }
    >
      <PagedList
        query={query}
        getSectionLabel={(accident) => formatMonth(getDatePart(accident.occurredAt))}
        renderItem={(accident) => <AccidentRow accident={accident} />}
        header={
          <>
            {isManager && (
              <SegmentedControl<Filter>
                label={t('accidents.filter')}
                options={FILTERS.map((value) => ({
                  value,
                  label: t(`accidents.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
            <UnsentAccidents />
          </>
        }
        empty={
          <EmptyState
            icon="medkit-outline"
            title={t(`accidents.empty.${emptyKey}.title`)}
            message={t(`accidents.empty.${emptyKey}.message`)}
            action={isManager ? undefined : reportAction}
          />
        }
      />
    </Screen>
  );
}
