import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';
import { spacing } from '@/theme';

interface ListSegmentsProps<Value extends string> {
  label: string;
  segments: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
}

/** A segmented control with counts, pinned above the full-height list that it switches. */
export function ListSegments<Value extends string>({
  segments,
  ...controlProps
}: ListSegmentsProps<Value>): ReactElement {
  const options = segments.map(({ value, label, count }) => ({
    value,
    label: count ? t('approvals.withCount', { label, count }) : label,
  }));
  return (
    <View style={styles.bar}>
      <SegmentedControl {...controlProps} options={options} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
