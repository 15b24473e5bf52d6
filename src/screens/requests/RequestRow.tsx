import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { RequestSummary } from '@/services/generated/api';

import {
  describeRequest,
  formatStep,
  getRequestName,
  REQUEST_ICONS,
  STATUS_TONES,
} from './requestLabels';

interface RequestRowProps {
  request: RequestSummary;
  /** Leads with the person, for a list of several people's requests. */
  showsEmployee?: boolean;
}

export function RequestRow({ request, showsEmployee = false }: RequestRowProps): ReactElement {
  const navigation = useNavigation();
  const { status, employeeName } = request;
  const showsStep = showsEmployee && status === 'pending' && request.stepCount > 1;
  return (
    <ListRow
      leading={
        showsEmployee ? (
          <Avatar name={employeeName} />
        ) : (
          <IconSquare {...REQUEST_ICONS[request.type]} />
        )
      }
      title={showsEmployee ? employeeName : getRequestName(request)}
      subtitle={showsEmployee ? getRequestName(request) : null}
      subtitleColor="default"
      trailing={
        <StatusPill
          label={showsStep ? formatStep(request) : t(`requests.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      }
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    >
      <Text variant="detail" color="secondary">
        {describeRequest(request)}
      </Text>
    </ListRow>
  );
}
