import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { RequestDetail } from '@/services/generated/api';
import { spacing } from '@/theme';
import { formatDate, formatDuration, formatTimeRange } from '@/utils/dates';
import { formatDateSpan } from '@/utils/leaveDates';

import { FigureRow, type Figure } from '../FigureRow';
import { formatMoney, joinDetails } from '../requestLabels';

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
        {
          label: t('requests.detail.time'),
          value: formatTimeRange(payload.overtimeStart, payload.overtimeEnd),
        },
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
  const job = joinDetails(request.titleName, request.departmentName);
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <Avatar name={request.employeeName} size="medium" />
        <View style={pageStyles.fill}>
          <Text variant="button">{request.employeeName}</Text>
          {job ? (
            <Text variant="detail" color="secondary">
              {job}
            </Text>
          ) : null}
        </View>
      </View>
      <FigureRow variant="heading" figures={listFigures(request)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
