import type { ReactElement } from 'react';

import { t } from '@/i18n';
import type { RequestDetail } from '@/services/generated/api';
import { formatDate, formatDuration } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatDateSpan } from '@/utils/leaveDates';

import type { Figure } from '../FigureRow';
import { PersonCard } from '../PersonCard';
import { formatMoney } from '../requestLabels';

function listBalanceFigures({ balances, status }: RequestDetail): Figure[] {
  const label = t(status === 'pending' ? 'requests.detail.leftAfter' : 'requests.detail.left');
  return balances.map(({ year, remaining }) => ({
    label: balances.length > 1 ? t('requests.detail.leftIn', { year }) : label,
    value: remaining,
  }));
}

function listFigures(request: RequestDetail): Figure[] {
  const { payload } = request;
  const date = { label: t('requests.detail.date'), value: formatDate(request.startDate) };
  switch (payload.type) {
    case 'leave':
      return [
        payload.startDate === payload.endDate
          ? date
          : {
              label: t('requests.detail.dates'),
              value: formatDateSpan(payload.startDate, payload.endDate),
            },
        { label: t('requests.detail.days'), value: payload.leaveDays },
        ...listBalanceFigures(request),
      ];
    case 'overtime':
      return [
        date,

        { label: t('requests.detail.length'), value: formatDuration(payload.overtimeMinutes) },
      ];
    case 'advance':
      return [
        { label: t('requests.form.amount'), value: formatMoney(payload.amount, payload.currency) },
      ];
    case 'visit':
      return [date, { label: t('requests.form.reportDays'), value: payload.reportDays }];
    case 'resignation':
      return [{ ...date, label: t('requests.form.lastWorkingDay') }];
  }
}

export function RequesterCard({ request }: { request: RequestDetail }): ReactElement {
  return (
    <PersonCard
      name={request.employeeName}
      detail={joinDetails(request.titleName, request.departmentName)}
      figures={listFigures(request)}
    />
  );
}
