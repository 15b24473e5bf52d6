import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { spacing } from '@/theme';

import { FigureRow, type Figure } from './FigureRow';

interface PersonCardProps {
  name: string;
  detail: string;
  figures: Figure[];
}

/** Heads a record about one person with its key figures. */
export function PersonCard({ name, detail, figures }: PersonCardProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Card style={styles.card}>
      <View style={styles.person}>
        <Avatar name={name} size="medium" />
        <View style={pageStyles.fill}>
          <Text variant={isNarrow ? 'rowTitle' : 'button'}>{name}</Text>
          {detail ? (
            <Text variant="detail" color="secondary" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      <FigureRow variant={figures.length === 1 ? 'figure' : 'heading'} figures={figures} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
