import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { pageStyles } from '@/components/pageStyles';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { RequestSummary } from '@/services/generated/api';
import { spacing } from '@/theme';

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

function RequestTypeLine({ request }: { request: RequestSummary }): ReactElement {
  const { icon, tone } = REQUEST_ICONS[request.type];
  return (
    <View style={styles.typeLine}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="detail" style={pageStyles.fill}>
        {getRequestName(request)}
      </Text>
    </View>
  );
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
      trailing={
        <StatusPill
          label={showsStep ? formatStep(request) : t(`requests.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      }
      onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
    >
      {showsEmployee && <RequestTypeLine request={request} />}
      <Text variant="detail" color="secondary">
        {describeRequest(request)}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  typeLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
