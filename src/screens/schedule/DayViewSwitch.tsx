import type { ReactElement } from 'react';

import type { Option } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';
import type { ScheduleDay } from '@/services/generated/api';

export type DayView = 'shifts' | 'cover' | 'absences';

interface DayViewSwitchProps {
  day: ScheduleDay | undefined;
  value: DayView;
  onChange(view: DayView): void;
}

function buildOption(value: DayView, count: number | undefined): Option<DayView> {
  const label = t(`schedule.views.${value}`);
  return { value, label: count ? t('schedule.viewWithCount', { label, count }) : label };
}

export function DayViewSwitch({ day, ...controlProps }: DayViewSwitchProps): ReactElement {
  return (
    <SegmentedControl
      {...controlProps}
      label={t('schedule.view')}
      options={[
        buildOption('shifts', day?.shiftCount),
        buildOption('cover', day?.needsCoverCount),
        buildOption('absences', day?.absentCount),
      ]}
    />
  );
}
