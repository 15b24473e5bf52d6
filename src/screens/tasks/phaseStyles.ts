import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';
import type { TaskPhase } from '@/utils/taskState';

interface PhaseStyle {
  icon: IconName;
  tone: Tone;
  status: 'open' | 'overdue' | 'done';
}

export const PHASE_STYLES: Record<TaskPhase, PhaseStyle> = {
  overdue: { icon: 'alarm-outline', tone: 'danger', status: 'overdue' },
  today: { icon: 'time-outline', tone: 'orange', status: 'open' },
  later: { icon: 'flag-outline', tone: 'accent', status: 'open' },
  done: { icon: 'checkmark', tone: 'success', status: 'done' },
};
