import { t } from '@/i18n';
import { notifications } from '@/i18n/en/notifications';
import type { NotificationSummary } from '@/services/generated/api';
import { formatAbsoluteDateTime } from '@/utils/dates';
import { formatDateSpan } from '@/utils/leaveDates';

/** Looks `value` up in a table of texts. A newer server can send a value that it lacks. */
function getLabel(group: 'requestTypes' | 'punchKinds' | 'refusalReasons', value: unknown): string {
  const key = typeof value === 'string' && value in notifications[group] ? value : 'unknown';
  return t(`notifications.${group}.${key as 'unknown'}`);
}

export function describeNotification({ kind, at, params }: NotificationSummary): {
  title: string;
  detail: string;
} {
  const values = {
    ...params,
    at: at && formatAbsoluteDateTime(at),
    dates: params.startDate && formatDateSpan(String(params.startDate), String(params.endDate)),
    request: getLabel('requestTypes', params.requestType),
    punch: getLabel('punchKinds', params.punchKind),
    reason: getLabel('refusalReasons', params.code),
  };
  return {
    title: t(`notifications.kinds.${kind}.title`, {
      ...values,
      defaultValue: t('notifications.unknownTitle'),
    }),
    detail: t(`notifications.kinds.${kind}.detail`, {
      ...values,
      defaultValue: t('errors.unknown_route'),
    }),
  };
}
