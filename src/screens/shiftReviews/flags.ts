import type { FlaggedShift } from '@/services/generated/api';
import type { Tone } from '@/theme';

/** The most pressing first. */
const FLAGS = ['correctionRequested', 'autoClosed', 'late', 'recordedOffline'] as const;

type ShiftFlag = (typeof FLAGS)[number];

export const FLAG_TONES: Record<ShiftFlag, Tone> = {
  correctionRequested: 'accent',
  autoClosed: 'warning',
  late: 'danger',
  recordedOffline: 'info',
};

export function listFlags(shift: FlaggedShift): ShiftFlag[] {
  return FLAGS.filter((flag) => shift[flag]);
}
