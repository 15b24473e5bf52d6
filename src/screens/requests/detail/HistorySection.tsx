import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type {
  RequestAction,
  RequestDetail,
  RequestHistoryEntry,
  WorkflowStep,
} from '@/services/generated/api';
import type { Tone } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';

import { formatHolders } from '../requestLabels';
import { CancellationSheet } from './CancellationSheet';
import { useWithdrawal } from './useWithdrawal';

const ACTION_ICONS: Record<RequestAction, { icon: IconName; tone: Tone }> = {
  requested: { icon: 'paper-plane-outline', tone: 'neutral' },
  approved: { icon: 'checkmark', tone: 'success' },
  self_approved: { icon: 'checkmark', tone: 'success' },
  rejected: { icon: 'close', tone: 'danger' },
  cancelled: { icon: 'ban-outline', tone: 'neutral' },
};

function HistoryRow({
  entry,
  step,
}: {
  entry: RequestHistoryEntry;
  step?: WorkflowStep;
}): ReactElement {
  const { action, byName: name, note } = entry;
  const isDecision = action !== 'requested' && action !== 'cancelled';
  return (
    <ListRow
      leading={<IconSquare size="small" {...ACTION_ICONS[action]} />}
      title={
        name ? t(`requests.history.${action}`, { name }) : t('requests.history.cancelledByExit')
      }
      subtitle={joinDetails(isDecision && step?.titleName, formatDateTime(entry.at))}
    >
      {note ? <Text variant="detail">{note}</Text> : null}
    </ListRow>
  );
}

export function HistorySection({ request }: { request: RequestDetail }): ReactElement {
  const { approvers, steps, stepIndex } = request;
  const cancellationSheet = useSheet();
  const withdrawRequest = useWithdrawal(request.id);
  const cancellation = {
    label: t('requests.cancellation.action'),
    onPress: () => (request.cancelNeedsReason ? cancellationSheet.open() : void withdrawRequest()),
  };
  const laterSteps = approvers ? steps.slice(stepIndex + 1) : [];

  return (
    <Section
      label={t('requests.history.title')}
      action={request.canCancel ? cancellation : undefined}
    >
      <ListCard>
        {request.history.map((entry) => (
          <HistoryRow
            key={`${entry.action}${entry.stepIndex}`}
            entry={entry}
            step={steps[entry.stepIndex]}
          />
        ))}
        {approvers && (
          <ListRow
            leading={<IconSquare size="small" icon="time-outline" tone="warning" />}
            title={
              request.canDecide
                ? t('requests.history.waitingForYou')
                : t('requests.history.waitingFor', { names: formatHolders(approvers) })
            }
            subtitle={steps[stepIndex]?.titleName ?? t('requests.history.anyManager')}
          />
        )}
        {laterSteps.map((step, index) => (
          <ListRow
            key={index}
            leading={<IconSquare size="small" icon="ellipsis-horizontal" tone="neutral" />}
            title={t('requests.history.laterStep', { title: step.titleName })}
            titleColor="secondary"
            subtitle={step.departmentName ?? request.departmentName}
          />
        ))}
      </ListCard>
      <CancellationSheet
        key={cancellationSheet.key}
        request={request}
        isVisible={cancellationSheet.isVisible}
        onClose={cancellationSheet.close}
      />
    </Section>
  );
}
