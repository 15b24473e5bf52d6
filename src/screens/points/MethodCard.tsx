import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/form/SwitchRow';
import { IconSquare } from '@/components/IconSquare';
import { t } from '@/i18n';
import { METHOD_STYLES } from '@/screens/clock/methods';
import type { VerificationMethod } from '@/services/generated/api';
import { spacing } from '@/theme';
import type { PointFields, PointValues } from '@/validators/point';

interface MethodCardProps {
  control: Control<PointValues, unknown, PointFields>;
  method: VerificationMethod;
  /** The method's own fields, shown while it is on. */
  children?: ReactNode;
}

export function MethodCard({ control, method, children }: MethodCardProps): ReactElement {
  const { field } = useController({
    control,
    name: 'methods',
    // Turning a method off must also drop the errors of its fields.
    rules: { deps: ['position', 'radiusM', 'nfcTagId', 'beaconUuid'] },
  });
  const isOn = field.value.includes(method);
  const otherMethods = field.value.filter((other) => other !== method);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconSquare {...METHOD_STYLES[method]} />
        <View style={styles.switch}>
          <SwitchRow
            label={t(`clock.methods.${method}.name`)}
            hint={t(`points.methodHints.${method}`)}
            value={isOn}
            onChange={() => field.onChange(isOn ? otherMethods : [...otherMethods, method])}
          />
        </View>
      </View>
      {isOn && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switch: { flex: 1 },
});
