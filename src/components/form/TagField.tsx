import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '@/device';
import { useSensorReading } from '@/hooks/useSensorReading';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { normalizeTagId } from '@/validators/identifiers';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Field } from './Field';
import { Input } from './Input';
import { SensorFailureBanner } from './SensorFailureBanner';
import type { BoundFieldProps } from './types';

/** Binds an NFC tag id, scanned or typed. Validate it with `tagIdField`. */
export function TagField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: BoundFieldProps<Values, Output>): ReactElement {
  const { nfcReader, haptics } = useDevice();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const reading = useSensorReading(
    (signal) => nfcReader.readTag(signal),
    (tagId) => {
      haptics.playFeedback('success');
      onChange(tagId);
    },
  );
  return (
    <View style={styles.content}>
      <Field label={label} hint={hint} error={error?.message}>
        <Input
          ref={ref}
          aria-label={label}
          placeholder={t('points.tag.placeholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          hasError={error !== undefined}
          value={value}
          onChangeText={onChange}
          onBlur={() => onChange(normalizeTagId(value))}
        />
      </Field>
      {reading.isReading ? (
        <Banner
          tone="accent"
          icon="radio-outline"
          message={t('points.tag.scanning')}
          action={{ label: t('common.cancel'), onPress: reading.cancel }}
        />
      ) : (
        <Button
          variant="tinted"
          size="small"
          icon="radio-outline"
          label={t('points.tag.scan')}
          onPress={reading.start}
        />
      )}
      {reading.failure && <SensorFailureBanner sensor={nfcReader} failure={reading.failure} />}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
