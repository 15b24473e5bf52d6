import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { DeviceError, useDevice } from '@/device';
import { useSensorAvailability } from '@/hooks/useSensorAvailability';
import { t } from '@/i18n';
import { ApiError, describeError } from '@/services/errors';
import type { PointCheck, VerificationMethod } from '@/services/generated/api';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { getSensor, METHOD_STYLES } from './methods';
import type { PunchFailure } from './usePunchFlow';

interface MethodListProps {
  point: PointCheck;
  failure?: PunchFailure;
  onSelect(method: VerificationMethod): void;
}

function describeFailure({ method, error }: PunchFailure, point: PointCheck): string {
  if (!(error instanceof DeviceError) || error.reason === 'cancelled') return describeError(error);
  if (error.reason === 'timeout') return t(`clock.timeouts.${method}`, { pointName: point.name });
  return t(`clock.failures.${error.reason}`, { sensor: t(`clock.methods.${method}.sensor`) });
}

function getAdvice({ error }: PunchFailure, { methods, radiusM }: PointCheck): string | undefined {
  const hasAlternative = methods.length > 1;
  if (error instanceof ApiError && error.code === 'too_far') {
    return t(hasAlternative ? 'clock.moveCloserOrSwitch' : 'clock.moveCloser', { radiusM });
  }
  return hasAlternative ? t('clock.tryAgainOrSwitch') : undefined;
}

function MethodRow({
  method,
  point,
  failure,
  onSelect,
}: MethodListProps & { method: VerificationMethod }): ReactElement {
  const sensor = getSensor(useDevice(), method);
  const availability = useSensorAvailability(sensor);
  const { icon, tone } = METHOD_STYLES[method];
  const title = t(`clock.methods.${method}.title`);

  if (availability !== 'available') {
    const settingsLink = {
      label: t('common.settings'),
      accessibilityLabel: t('clock.openSettings', { method: t(`clock.methods.${method}.name`) }),
      onPress: () => sensor.openSettings(),
    };
    return (
      <ListRow
        leading={<IconSquare icon={icon} tone="neutral" />}
        title={title}
        subtitle={t(`clock.unavailable.${availability}`)}
        action={availability === 'unsupported' ? undefined : settingsLink}
        isDisabled
      />
    );
  }
  return (
    <ListRow
      leading={<IconSquare icon={icon} tone={tone} />}
      title={title}
      subtitle={
        failure?.method === method
          ? t('clock.tryAgain')
          : t(`clock.methods.${method}.hint`, { radiusM: point.radiusM })
      }
      onPress={() => onSelect(method)}
    />
  );
}

/** The point's methods, the last-used one first. */
export function MethodList(props: MethodListProps): ReactElement {
  const { point, failure } = props;
  const lastMethod = usePreferencesStore((state) => state.lastPunchMethod);
  const methods = [...point.methods].sort(
    (first, second) => Number(second === lastMethod) - Number(first === lastMethod),
  );
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          title={describeFailure(failure, point)}
          message={getAdvice(failure, point)}
        />
      )}
      <ListCard>
        {methods.map((method) => (
          <MethodRow key={method} method={method} {...props} />
        ))}
      </ListCard>
    </>
  );
}
