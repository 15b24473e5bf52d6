import type { AccidentSeverity, AccidentStatus } from '@/services/generated/api';
import type { Tone } from '@/theme';

export const STATUS_TONES: Record<AccidentStatus, Tone> = {
  open: 'warning',
  investigating: 'info',
  closed: 'success',
};

export const SEVERITY_TONES: Record<AccidentSeverity, Tone> = {
  minor: 'neutral',
  lostTime: 'orange',
  serious: 'danger',
};
