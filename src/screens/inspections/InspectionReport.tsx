import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_INSET } from '@/components/Divider';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { StatTile } from '@/components/StatTile';
import { t } from '@/i18n';
import type { InspectionItemDetail, InspectionResult } from '@/services/generated/api';
import { spacing } from '@/theme';

import { RESULT_STYLES } from './resultStyles';

const RESULT_ORDER: InspectionResult[] = ['fail', 'pass', 'na'];

interface InspectionReportProps<Item> {
  items: Item[];
  /** The item's photo and follow-up, or null when it has neither. */
  renderExtras(item: Item): ReactNode;
}

/** The totals and the items of a sent or an unsent inspection, with failures first. */
export function InspectionReport<
  Item extends Pick<InspectionItemDetail, 'label' | 'result' | 'note'>,
>({ items, renderExtras }: InspectionReportProps<Item>): ReactElement {
  const groups = RESULT_ORDER.map((result) => ({
    ...RESULT_STYLES[result],
    result,
    items: items.filter((item) => item.result === result),
  }));
  return (
    <>
      <Row>
        {groups.map((group) => (
          <StatTile
            key={group.result}
            figure={group.items.length}
            figureColor={group.items.length > 0 ? group.tone : 'secondary'}
            label={t(`inspections.results.${group.result}`)}
          />
        ))}
      </Row>
      {groups
        .filter((group) => group.items.length > 0)
        .map((group) => (
          <Section key={group.result} label={t(`inspections.result.groups.${group.result}`)}>
            <ListCard>
              {group.items.map((item, index) => {
                const extras = renderExtras(item);
                return (
                  <View key={index}>
                    <ListRow
                      leading={<IconSquare icon={group.icon} tone={group.tone} size="small" />}
                      title={item.label}
                      subtitle={item.note}
                    />
                    {extras ? <View style={styles.extras}>{extras}</View> : null}
                  </View>
                );
              })}
            </ListCard>
          </Section>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  extras: { gap: spacing.sm, paddingHorizontal: ROW_INSET, paddingBottom: ROW_INSET },
});
