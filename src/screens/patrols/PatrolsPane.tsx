import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Chips } from '@/components/Chips';
import { IconButton } from '@/components/IconButton';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useIsManager } from '@/hooks/useServices';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import { PaneToolbar } from '@/screens/work/PaneToolbar';
import { syncPatrol } from '@/services/operations/patrols';

import { MissedPatrolList } from './MissedPatrolList';
import { RouteList } from './RouteList';
import { NO_FILTERS, RunFilterSheet, toRunFilters } from './RunFilterSheet';
import { RunList } from './RunList';

type PatrolView = 'routes' | 'runs' | 'missed';

export function PatrolsPane(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const filterSheet = useSheet();
  const [view, setView] = useState<PatrolView>('routes');
  const [filterValues, setFilterValues] = useState(NO_FILTERS);
  const views: PatrolView[] = isManager ? ['routes', 'runs', 'missed'] : ['routes', 'runs'];

  function renderToolbar(trailing?: ReactNode): ReactElement {
    const options = views.map((value) => ({ value, label: t(`patrols.views.${value}`) }));
    return (
      <PaneToolbar trailing={trailing}>
        <Chips<PatrolView>
          label={t('patrols.views.label')}
          options={options}
          value={view}
          onChange={setView}
        />
      </PaneToolbar>
    );
  }

  if (view === 'missed') return <MissedPatrolList header={renderToolbar()} />;
  if (view === 'routes') {
    const addButton = (
      <IconButton
        variant="primary"
        icon="add"
        label={t('patrols.routes.add')}
        onPress={() => navigation.navigate('PatrolRouteForm')}
      />
    );
    return <RouteList header={renderToolbar(isManager && addButton)} />;
  }
  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t('patrols.filters.title')}
      count={Object.values(filterValues).filter(Boolean).length}
      onPress={() => filterSheet.open()}
    />
  );
  return (
    <>
      <RunList
        filters={toRunFilters(filterValues)}
        header={
          <>
            {renderToolbar(filterButton)}
            <UnsentEntries operations={[syncPatrol]} />
          </>
        }
        onClearFilters={() => setFilterValues(NO_FILTERS)}
      />
      <RunFilterSheet
        key={filterSheet.key}
        isVisible={filterSheet.isVisible}
        values={filterValues}
        onChange={setFilterValues}
        onClose={filterSheet.close}
      />
    </>
  );
}
