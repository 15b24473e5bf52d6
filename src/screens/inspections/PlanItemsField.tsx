import type { ReactElement } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { MAX_ITEM_COUNT, type PlanFields, type PlanValues } from '@/validators/inspectionPlan';

export function PlanItemsField({
  control,
}: {
  control: Control<PlanValues, unknown, PlanFields>;
}): ReactElement {
  const { fields, insert, remove, swap } = useFieldArray({ control, name: 'items' });
  const isFull = fields.length >= MAX_ITEM_COUNT;
  // On a narrow line, buttons inside the box would hide most of its text.
  const hasControlsAbove = useIsNarrow();

  function insertItem(index: number): void {
    if (!isFull) insert(index, { label: '' });
  }

  function renderControls(index: number): ReactElement {
    return (
      <View style={styles.controls}>
        {index > 0 && (
          <IconButton
            variant="plain"
            color="secondary"
            icon="arrow-up"
            label={t('inspections.plan.moveItemUp', { number: index + 1 })}
            onPress={() => swap(index, index - 1)}
          />
        )}
        <IconButton
          variant="plain"
          color="secondary"
          icon="close"
          label={t('inspections.plan.removeItem', { number: index + 1 })}
          isDisabled={fields.length === 1}
          onPress={() => remove(index)}
        />
      </View>
    );
  }

  return (
    <Section label={t('inspections.plan.checklist')}>
      {fields.map(({ id }, index) => (
        <Controller
          key={id}
          control={control}
          name={`items.${index}.label`}
          render={({ field, fieldState }) => (
            <Field error={fieldState.error?.message}>
              {hasControlsAbove && (
                <View style={styles.heading}>
                  <Text variant="label">{t('inspections.plan.item', { number: index + 1 })}</Text>
                  {renderControls(index)}
                </View>
              )}
              <Input
                ref={field.ref}
                aria-label={t('inspections.plan.item', { number: index + 1 })}
                placeholder={t('inspections.quick.newItemPlaceholder')}
                value={field.value}
                hasError={fieldState.invalid}
                returnKeyType="next"
                submitBehavior="submit"
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                onSubmitEditing={() => insertItem(index + 1)}
                trailing={!hasControlsAbove && renderControls(index)}
              />
            </Field>
          )}
        />
      ))}
      <Button
        variant="tinted"
        size="small"
        icon="add"
        label={t('inspections.quick.addItem')}
        isDisabled={isFull}
        onPress={() => insertItem(fields.length)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // The buttons are as tall as their touch targets; the gaps around them absorb the excess.
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs - 2,
  },
  controls: { flexDirection: 'row' },
});
