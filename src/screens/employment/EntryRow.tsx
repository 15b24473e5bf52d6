import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import type { EmploymentEntryKind, EmploymentEntrySummary } from '@/services/generated/api';
import { cancelEmploymentEntry } from '@/services/operations/employment';
import type { Tone } from '@/theme';
import { formatDate } from '@/utils/dates';

import { describeJob } from '../staff/describeJob';

const ENTRY_ICONS: Record<EmploymentEntryKind, { icon: IconName; tone: Tone }> = {
  hire: { icon: 'person-add-outline', tone: 'success' },
  transfer: { icon: 'swap-horizontal-outline', tone: 'info' },
  exit: { icon: 'exit-outline', tone: 'warning' },
  rehire: { icon: 'refresh-outline', tone: 'success' },
};

interface EntryRowProps {
  entry: EmploymentEntrySummary;
  employeeName: string;
  canCancel?: boolean;
}

export function EntryRow({ entry, employeeName, canCancel = false }: EntryRowProps): ReactElement {
  const { id, employeeId, kind, requestId } = entry;
  const navigation = useNavigation();
  const outbox = useOutbox();
  const cancelLabel = t(`employment.cancelLabel.${kind}`);
  const cancellation = useConfirmedAction({
    confirmation: {
      title: t(`employment.cancelTitle.${kind}`),
      message: t(`employment.cancelMessage.${kind}`, { name: employeeName }),
      confirmLabel: cancelLabel,
      cancelLabel: t('employment.keep'),
      isDestructive: true,
    },
    submit: () =>
      outbox.submitEntry(
        cancelEmploymentEntry,
        { id, employeeId },
        { title: employeeName, detail: cancelLabel },
      ),
    sentMessage: t('employment.cancelled'),
  });
  const cancelAction = {
    label: t('common.cancel'),
    accessibilityLabel: cancelLabel,
    onPress: cancellation.onPress,
  };
  const previousJob = describeJob({
    departmentName: entry.previousDepartmentName,
    titleName: entry.previousTitleName,
  });

  return (
    <ListRow
      leading={<IconSquare {...ENTRY_ICONS[kind]} />}
      title={t('employment.entryTitle', {
        event: t(`employment.${entry.isUpcoming ? 'upcoming' : 'applied'}.${kind}`),
        date: formatDate(entry.effectiveDate),
      })}
      subtitle={kind === 'exit' ? entry.reason : describeJob(entry) || t('employment.noJob')}
      action={canCancel && !requestId ? cancelAction : undefined}
      onPress={requestId ? () => navigation.navigate('RequestDetail', { requestId }) : undefined}
    >
      {requestId ? (
        <Text variant="caption" color="secondary">
          {t(entry.isUpcoming ? 'employment.resignedUpcoming' : 'employment.resigned')}
        </Text>
      ) : null}
      {kind === 'transfer' && previousJob ? (
        <Text variant="caption" color="secondary">
          {t('employment.previousJob', { job: previousJob })}
        </Text>
      ) : null}
    </ListRow>
  );
}
