import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme';

export function ReportSkeleton(): ReactElement {
  const tileRow = (
    <Row>
      <Skeleton height={72} radius="card" />
      <Skeleton height={72} radius="card" />
    </Row>
  );
  return (
    <View style={styles.skeleton}>
      {tileRow}
      {tileRow}
      <Skeleton height={222} radius="card" />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
