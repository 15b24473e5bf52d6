import { useRef, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';

import { useDevice, type Coordinates } from '@/device';
import { useSensorReading } from '@/hooks/useSensorReading';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import {
  EMPTY_POSITION,
  isPositionEmpty,
  parsePosition,
  splitPositionPair,
  toPositionText,
  type PositionText,
} from '@/validators/position';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PositionMap } from '../PositionMap';
import { Row } from '../Row';
import { Field } from './Field';
import { Input } from './Input';
import { SensorFailureBanner } from './SensorFailureBanner';
import type { BoundFieldProps } from './types';

/** The numeric keypads of iOS have no minus sign. */
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Binds a `PositionText`. Validate it with `positionField` or `optionalPositionField`. */
export function LocationField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint = t('points.location.hint'),
  radiusM,
}: BoundFieldProps<Values, Output> & { radiusM?: number }): ReactElement {
  const { location } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const longitudeRef = useRef<TextInput>(null);
  const text: PositionText = field.value;

  const setPosition = (position: Coordinates): void => field.onChange(toPositionText(position));
  const reading = useSensorReading(() => location.getCurrentFix(), setPosition);

  function setCoordinate(axis: keyof PositionText, typedText: string): void {
    const pair = splitPositionPair(typedText);
    field.onChange(pair ?? { ...text, [axis]: typedText });
    // A pair typed key by key is split at the longitude's first digit, and continues there.
    if (pair) longitudeRef.current?.focus();
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.content}>
        <PositionMap
          label={label}
          position={parsePosition(text)}
          radiusM={radiusM}
          onPress={setPosition}
        />
        <View style={styles.actions}>
          <Button
            variant="tinted"
            size="small"
            icon="navigate-outline"
            label={t('points.location.useMine')}
            isBusy={reading.isReading}
            onPress={reading.start}
            style={styles.mainAction}
          />
          {!isPositionEmpty(text) && (
            <IconButton
              icon="close"
              label={t('components.clearField', { label })}
              onPress={() => field.onChange(EMPTY_POSITION)}
            />
          )}
        </View>
        {reading.failure && <SensorFailureBanner sensor={location} failure={reading.failure} />}
        <Row>
          {(['lat', 'lng'] as const).map((axis) => (
            <Field key={axis} label={t(`points.location.${axis}`)}>
              <Input
                ref={axis === 'lng' ? longitudeRef : field.ref}
                aria-label={t(`points.location.${axis}`)}
                keyboardType={SIGNED_KEYPAD}
                autoCorrect={false}
                hasError={fieldState.invalid}
                value={text[axis]}
                onChangeText={(typedText) => setCoordinate(axis, typedText)}
                onBlur={field.onBlur}
              />
            </Field>
          ))}
        </Row>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  mainAction: { flex: 1 },
});
