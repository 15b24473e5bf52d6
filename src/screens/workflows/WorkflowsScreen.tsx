import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatusPill } from '@/components/StatusPill';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useWorkflows } from '@/hooks/useWorkflows';
import { t } from '@/i18n';
import { formatStepTitles, REQUEST_ICONS } from '@/screens/requests/requestLabels';
import { saveWorkflow } from '@/services/operations/workflows';

export function WorkflowsScreen(): ReactElement {
  const navigation = useNavigation();
  const query = useWorkflows();
  return (
    <Screen
      onRefresh={query.refetch}
      header={<ScreenHeader title={t('workflows.title')} subtitle={t('workflows.subtitle')} />}
    >
      <UnsentEntries operations={[saveWorkflow]} />
      <QueryContent query={query}>
        {(workflows) => (
          <ListCard>
            {workflows.map(({ type, steps, hasVacantStep }) => (
              <ListRow
                key={type}
                leading={<IconSquare {...REQUEST_ICONS[type]} />}
                title={t(`requests.types.${type}.name`)}
                subtitle={formatStepTitles(steps) || t('workflows.anyManager')}
                trailing={
                  hasVacantStep && <StatusPill tone="warning" label={t('workflows.vacant')} />
                }
                hasChevron
                onPress={() => navigation.navigate('WorkflowForm', { type, steps })}
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
    </Screen>
  );
}
