import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { PointList } from '@/components/PointList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { UnitList } from '@/components/UnitList';
import { t } from '@/i18n';
import { radii, sizes, spacing, useTheme } from '@/theme';
import type { Reference } from '@/validators/references';

export interface ScheduleFilters {
  department: Reference | null;
  point: Reference | null;
}

export const NO_FILTERS: ScheduleFilters = { department: null, point: null };

interface FilterProps {
  label: string;
  allLabel: string;
  value: Reference | null;
  onChange(value: Reference | null): void;
  renderList(props: { selectedId: string | null; onSelect(value: Reference): void }): ReactNode;
}

function Filter({ label, allLabel, value, onChange, renderList }: FilterProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value?.name ?? allLabel;
  const color = value ? 'accent' : 'default';

  function selectValue(selected: Reference | null): void {
    onChange(selected && { id: selected.id, name: selected.name });
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t('components.labelWithValue', { label, value: valueLabel })}
        onPress={() => setIsOpen(true)}
        style={[
          styles.filter,
          value
            ? { backgroundColor: colors.tones.accent.fill, borderColor: colors.accent }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={16} color={color} />
      </Touchable>
      <BottomSheet
        isScrollable={false}
        isVisible={isOpen}
        title={label}
        footer={<Button variant="tinted" label={allLabel} onPress={() => selectValue(null)} />}
        onClose={() => setIsOpen(false)}
      >
        {renderList({ selectedId: value?.id ?? null, onSelect: selectValue })}
      </BottomSheet>
    </>
  );
}

interface ScheduleFilterBarProps {
  filters: ScheduleFilters;
  onChange(filters: ScheduleFilters): void;
}

export function ScheduleFilterBar({ filters, onChange }: ScheduleFilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <Filter
        label={t('schedule.department')}
        allLabel={t('schedule.allDepartments')}
        value={filters.department}
        onChange={(department) => onChange({ ...filters, department })}
        renderList={(listProps) => <UnitList kind="department" {...listProps} />}
      />
      <Filter
        label={t('schedule.point')}
        allLabel={t('schedule.allPoints')}
        value={filters.point}
        onChange={(point) => onChange({ ...filters, point })}
        renderList={(listProps) => <PointList {...listProps} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  filter: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
