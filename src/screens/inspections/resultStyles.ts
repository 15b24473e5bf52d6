import type { IconName } from '@/components/Icon';
import type { InspectionResult } from '@/services/generated/api';
import type { Tone } from '@/theme';

export const RESULT_STYLES: Record<InspectionResult, { icon: IconName; tone: Tone }> = {
  pass: { icon: 'checkmark', tone: 'success' },
  fail: { icon: 'close', tone: 'danger' },
  na: { icon: 'remove', tone: 'neutral' },
};
