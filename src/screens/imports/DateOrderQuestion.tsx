import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SignalStatus } from '@/components/SignalStatus';
import { t } from '@/i18n';
import type { DateOrder } from '@/services/generated/api';

import type { DateQuestion } from './useStaffImport';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

interface DateOrderQuestionProps {
  question: DateQuestion;
  onAnswer(dateOrder: DateOrder): void;
}

export function DateOrderQuestion({ question, onAnswer }: DateOrderQuestionProps): ReactElement {
  const { value, rowNumber, dates } = question;
  return (
    <>
      <SignalStatus
        icon="help-outline"
        tone="warning"
        title={t('imports.dates.question', { value })}
        message={t('imports.dates.message', { rowNumber })}
      />
      <ListCard>
        {DATE_ORDERS.map((order) => (
          <ListRow
            key={order}
            leading={<IconSquare icon="calendar-outline" tone="accent" />}
            title={format(parseISO(dates[order]), 'd MMMM yyyy')}
            subtitle={t(`imports.dates.${order}`)}
            onPress={() => onAnswer(order)}
          />
        ))}
      </ListCard>
    </>
  );
}
