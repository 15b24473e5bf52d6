import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Chips } from '@/components/Chips';
import { IconButton } from '@/components/IconButton';
import { useIsManager } from '@/hooks/useServices';
import { t } from '@/i18n';
import { PaneToolbar } from '@/screens/work/PaneToolbar';

import { PlanList } from './PlanList';
import { ResultList } from './ResultList';

const VIEWS = ['plans', 'results'] as const;
type PaneView = (typeof VIEWS)[number];

export function InspectionsPane(): ReactElement {
  const navigation = useNavigation();
  const isManager = useIsManager();
  const [view, setView] = useState<PaneView>('plans');
  const addButton = (
    <IconButton
      variant="primary"
      icon="add"
      label={t('inspections.plan.add')}
      onPress={() => navigation.navigate('InspectionPlanForm')}
    />
  );
  const toolbar = (
    <PaneToolbar trailing={isManager && view === 'plans' && addButton}>
      <Chips<PaneView>
        label={t('inspections.viewsLabel')}
        options={VIEWS.map((value) => ({ value, label: t(`inspections.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </PaneToolbar>
  );
  return view === 'plans' ? <PlanList toolbar={toolbar} /> : <ResultList toolbar={toolbar} />;
}
