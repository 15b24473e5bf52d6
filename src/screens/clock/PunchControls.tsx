import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button, type ButtonVariant } from '@/components/Button';
import { confirmAction } from '@/components/confirmAction';
import { Row } from '@/components/Row';
import { showToast } from '@/components/showToast';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import type { PunchKind, ShiftDetail } from '@/services/generated/api';
import { spacing } from '@/theme';
import {
  countMinutesBetween,
  formatDuration,
  formatTime,
  formatTimeRange,
  getNow,
} from '@/utils/dates';
import { canClockIn, getShiftPhase, type ShiftPhase } from '@/utils/shiftState';

import { PUNCH_ICONS } from './methods';
import { PunchSteps } from './PunchSteps';

type PunchButtons = [PunchKind, ButtonVariant][];

const CLOCK_IN_BUTTONS: PunchButtons = [['in', 'onBrand']];
const ACTIVE_BUTTONS: Partial<Record<ShiftPhase, PunchButtons>> = {
  working: [
    ['breakIn', 'onBrandSecondary'],
    ['out', 'onBrand'],
  ],
  onBreak: [
    ['breakOut', 'onBrand'],
    ['out', 'onBrandSecondary'],
  ],
};

async function confirmEnding(shift: ShiftDetail): Promise<boolean> {
  if (shift.breakStartedAt) {
    showToast({ tone: 'warning', message: t('errors.break_open') });
    return false;
  }
  const remainingMinutes = countMinutesBetween(getNow(), shift.plannedEnd);
  if (remainingMinutes <= 0) return true;
  return confirmAction({
    title: t('clock.endEarlyTitle'),
    message: t('clock.endEarlyMessage', {
      time: formatTime(shift.plannedEnd),
      duration: formatDuration(remainingMinutes),
    }),
    confirmLabel: t('clock.endNow'),
    cancelLabel: t('clock.keepWorking'),
  });
}

/** The buttons of the shift card, and the sheet that they open. */
export function PunchControls({ shift, now }: { shift: ShiftDetail; now: string }): ReactElement {
  // `key` gives each opening a new flow, also when the last sheet is still sliding out.
  const [sheet, setSheet] = useState({ kind: 'in' as PunchKind, isVisible: false, key: 0 });
  const closeSheet = (): void => setSheet((current) => ({ ...current, isVisible: false }));
  const buttons = canClockIn(shift, now)
    ? CLOCK_IN_BUTTONS
    : ACTIVE_BUTTONS[getShiftPhase(shift, now)];
  const isNarrow = useIsNarrow();

  async function openSheet(kind: PunchKind): Promise<void> {
    if (kind === 'out' && !(await confirmEnding(shift))) return;
    setSheet(({ key }) => ({ kind, isVisible: true, key: key + 1 }));
  }

  return (
    <>
      {buttons && (
        <Row>
          {buttons.map(([kind, variant]) => (
            <Button
              key={kind}
              label={t(`clock.actions.${kind}`)}
              icon={isNarrow && buttons.length > 1 ? undefined : PUNCH_ICONS[kind]}
              variant={variant}
              onPress={() => openSheet(kind)}
              style={styles.button}
            />
          ))}
        </Row>
      )}
      <BottomSheet
        isVisible={sheet.isVisible}
        onClose={closeSheet}
        title={t(`clock.titles.${sheet.kind}`)}
        subtitle={`${shift.pointName} · ${formatTimeRange(shift.plannedStart, shift.plannedEnd)}`}
      >
        <PunchSteps key={sheet.key} shift={shift} kind={sheet.kind} onDone={closeSheet} />
      </BottomSheet>
    </>
  );
}

// Two labels fit side by side on a 320-wide phone with large text.
const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xs } });
