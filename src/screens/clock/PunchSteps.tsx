import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { SignalStatus } from '@/components/SignalStatus';
import { t } from '@/i18n';
import type { PunchKind, ShiftDetail } from '@/services/generated/api';
import { formatTime } from '@/utils/dates';

import { MethodList } from './MethodList';
import { METHOD_STYLES } from './methods';
import { QrViewfinder } from './QrViewfinder';
import { usePunchFlow } from './usePunchFlow';

const SUCCESS_DISPLAY_MS = 1800;

interface PunchStepsProps {
  shift: ShiftDetail;
  kind: PunchKind;
  onDone(): void;
}

/** The content of the clock-in sheet. A point's only method starts at once. */
export function PunchSteps({ shift, kind, onDone }: PunchStepsProps): ReactElement {
  const { step, startMethod, cancelMethod } = usePunchFlow(shift, kind);
  const [firstMethod, ...otherMethods] = shift.point.methods;
  const hasAlternative = otherMethods.length > 0;

  const startOnlyMethod = useEffectEvent(() => {
    if (firstMethod && !hasAlternative) void startMethod(firstMethod);
  });
  useEffect(() => startOnlyMethod(), []);

  const closeSheet = useEffectEvent(onDone);
  useEffect(() => {
    if (step.name !== 'done') return undefined;
    const timer = setTimeout(() => closeSheet(), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [step.name]);

  const switchButton = hasAlternative && (
    <Button variant="secondary" label={t('clock.useAnotherMethod')} onPress={cancelMethod} />
  );

  switch (step.name) {
    case 'choosing':
      return <MethodList point={shift.point} failure={step.failure} onSelect={startMethod} />;
    case 'scanning':
      return (
        <>
          <QrViewfinder onScan={step.onScan} />
          {switchButton}
        </>
      );
    case 'reading':
      return (
        <>
          <SignalStatus
            {...METHOD_STYLES[step.method]}
            title={t(`clock.methods.${step.method}.progress`)}
            message={t(`clock.methods.${step.method}.instruction`)}
            isWaiting
          />
          {switchButton}
        </>
      );
    case 'sending':
      return (
        <SignalStatus
          {...METHOD_STYLES[step.method]}
          title={t('clock.sending')}
          message={t('clock.savedWhileSending')}
          isWaiting
        />
      );
    case 'done':
      return (
        <SignalStatus
          icon="checkmark"
          tone="success"
          title={t(`clock.done.${kind}`, { time: formatTime(step.at) })}
          message={
            step.isSent
              ? t('clock.verifiedBy', { method: t(`clock.methods.${step.method}.name`) })
              : t('clock.savedOffline')
          }
        />
      );
  }
}
