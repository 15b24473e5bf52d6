import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner } from '@/components/Banner';
import { Chips } from '@/components/Chips';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { FieldRow } from '@/components/form/FieldRow';
import { FormScreen } from '@/components/FormScreen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSubmitHandler } from '@/hooks/useFormSubmission';
import { t } from '@/i18n';
import { addDaysToDate, getToday } from '@/utils/dates';
import { reportPeriodSchema } from '@/validators/patrol';

import { useShareReport, type ReportPeriod } from './useShareReport';

const PRESETS = ['week', 'month', 'lastMonth'] as const;

function buildPeriods(today: string): Record<(typeof PRESETS)[number], ReportPeriod> {
  const getFirstOfMonth = (date: string): string => `${date.slice(0, 7)}-01`;
  const lastMonthEnd = addDaysToDate(getFirstOfMonth(today), -1);
  return {
    week: { fromDate: addDaysToDate(today, -6), toDate: today },
    month: { fromDate: getFirstOfMonth(today), toDate: today },
    lastMonth: { fromDate: getFirstOfMonth(lastMonthEnd), toDate: lastMonthEnd },
  };
}

export function PatrolReportScreen({
  route,
}: StaticScreenProps<{ routeId: string; routeName: string }>): ReactElement {
  const { routeId, routeName } = route.params;
  const today = getToday();
  const periods = buildPeriods(today);
  const form = useForm({ resolver: zodResolver(reportPeriodSchema), defaultValues: periods.week });
  const { fromDate, toDate } = useWatch({ control: form.control });
  const submission = useSubmitHandler(form, useShareReport(routeId, routeName));
  return (
    <FormScreen
      {...submission}
      submitLabel={t('patrols.report.share')}
      header={<ScreenHeader title={t('patrols.report.title')} subtitle={routeName} />}
    >
      <Banner
        tone="accent"
        icon="document-text-outline"
        message={t('patrols.report.description')}
      />
      <Field label={t('patrols.report.period')}>
        <Chips
          label={t('patrols.report.period')}
          options={PRESETS.map((value) => ({ value, label: t(`patrols.report.presets.${value}`) }))}
          value={PRESETS.find(
            (preset) => periods[preset].fromDate === fromDate && periods[preset].toDate === toDate,
          )}
          onChange={(preset) => form.reset(periods[preset])}
        />
      </Field>
      <FieldRow>
        {(['fromDate', 'toDate'] as const).map((name) => (
          <DateField
            key={name}
            control={form.control}
            name={name}
            label={t(`patrols.filters.${name}`)}
            maximumDate={today}
          />
        ))}
      </FieldRow>
    </FormScreen>
  );
}
