import type { IconName } from '@/components/Icon';
import type { TimesheetDayState } from '@/services/generated/api';
import type { Tone } from '@/theme';

/** Each state has an icon, so that color is never its only mark. */
export const DAY_STATE_STYLES = {
  worked: { tone: 'success', icon: 'checkmark' },
  late: { tone: 'warning', icon: 'alarm-outline' },
  missed: { tone: 'danger', icon: 'close' },
  leave: { tone: 'accent', icon: 'airplane-outline' },
  holiday: { tone: 'pink', icon: 'flag-outline' },
  overtime: { tone: 'info', icon: 'time-outline' },
  planned: { tone: 'neutral', icon: 'ellipse-outline' },
} satisfies Record<Exclude<TimesheetDayState, 'free'>, { tone: Tone; icon: IconName }>;
