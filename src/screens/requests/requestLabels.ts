import type { IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type {
  LeaveType,
  RequestStatus,
  RequestSummary,
  RequestType,
  StepHolders,
  WorkflowStep,
} from '@/services/generated/api';
import type { Tone } from '@/theme';
import { formatDate, formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatDateSpan, formatDays } from '@/utils/leaveDates';

export const REQUEST_TYPES: RequestType[] = [
  'leave',
  'overtime',
  'advance',
  'visit',
  'resignation',
];

export const REQUEST_ICONS: Record<RequestType, { icon: IconName; tone: Tone }> = {
  leave: { icon: 'airplane-outline', tone: 'accent' },
  overtime: { icon: 'time-outline', tone: 'info' },
  advance: { icon: 'wallet-outline', tone: 'success' },
  visit: { icon: 'pulse-outline', tone: 'pink' },
  resignation: { icon: 'exit-outline', tone: 'neutral' },
};

export const STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function formatMoney(amount: string, currency: string): string {
  return new Intl.NumberFormat('en', { style: 'currency', currency }).format(Number(amount));
}

export function formatHolders({ names, count }: StepHolders): string {
  const listedNames = names.join(', ');
  if (count === names.length) return listedNames;
  return t('workflows.namesAndMore', { names: listedNames, count: count - names.length });
}

export function formatStepTitles(steps: WorkflowStep[]): string {
  return steps.map((step) => step.titleName).join(t('requests.form.routeSeparator'));
}

export function formatStep({ stepIndex, stepCount }: RequestSummary): string {
  return t('requests.step', { step: stepIndex + 1, stepCount });
}

export function getRequestName(request: {
  type: RequestType;
  leaveType?: LeaveType | null;
}): string {
  if (request.leaveType) return t(`leave.names.${request.leaveType}`);
  return t(`requests.types.${request.type}.name`);
}

/** Keeps a number on the same line as its unit. */
function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** The line under a request's name in a list. */
export function describeRequest(request: RequestSummary): string {
  const { startDate, endDate, halfDay, leaveDays, amount, currency, overtimeMinutes } = request;
  const date = formatDate(startDate);
  if (halfDay) return joinDetails(date, t(`leave.halves.${halfDay}`));
  if (endDate && leaveDays) {
    const dates = startDate === endDate ? date : formatDateSpan(startDate, endDate);
    return joinDetails(dates, preventLineBreaks(formatDays(leaveDays)));
  }
  if (amount && currency) return joinDetails(date, formatMoney(amount, currency));
  if (overtimeMinutes) return joinDetails(date, preventLineBreaks(formatDuration(overtimeMinutes)));
  return request.type === 'resignation' ? t('requests.lastDayOn', { date }) : date;
}
