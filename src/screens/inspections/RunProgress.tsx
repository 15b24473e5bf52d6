import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { InspectionResult } from '@/services/generated/api';
import { spacing, useTheme } from '@/theme';
import { describeProgress, type InspectionDraft } from '@/utils/inspectionDraft';

export function RunProgress({ draft }: { draft: InspectionDraft }): ReactElement {
  const { colors } = useTheme();
  const label = describeProgress(draft);
  const countResults = (result: InspectionResult): number =>
    draft.items.filter((item) => item.result === result).length;
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="control">{label}</Text>
        <Text variant="detail" color="secondary">
          {t('inspections.run.savedLocally')}
        </Text>
      </View>
      <ProgressBar
        label={label}
        total={draft.items.length}
        segments={[
          { value: countResults('pass'), color: colors.graphics.success },
          { value: countResults('fail'), color: colors.graphics.danger },
          { value: countResults('na'), color: colors.secondaryText },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
