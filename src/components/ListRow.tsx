import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ContentColor } from '@/theme';

import { ROW_INSET } from './Divider';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink, type Action } from './TextLink';
import { Touchable } from './Touchable';
import { useIsNarrow } from './useIsNarrow';

interface ListRowProps {
  title: string;
  titleColor?: ContentColor;
  subtitle?: string | null;
  subtitleColor?: ContentColor;
  /** Further content under the subtitle, such as a note or a progress bar. */
  children?: ReactNode;
  /** An `IconSquare` or an `Avatar`. */
  leading?: ReactNode;
  /** Content that is not pressable, such as a `StatusPill`. */
  trailing?: ReactNode;
  /** A trailing link, rendered beside the pressable area. */
  action?: Action;
  /** Trailing buttons, rendered beside the pressable area. */
  controls?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row with nothing else at its end. */
  hasChevron?: boolean;
  /** Makes the row an option in a picker, ticked while true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  titleColor = 'default',
  subtitle,
  subtitleColor = 'secondary',
  children,
  leading,
  trailing,
  action,
  controls,
  onPress,
  isSelected,
  isDisabled = false,
  hasChevron = Boolean(onPress && !trailing && !action && !controls && isSelected === undefined),
  accessibilityLabel,
}: ListRowProps): ReactElement {
  // On a narrow line a trailing column would squeeze the texts, so a pill joins the title's line
  // and a link goes under the texts.
  const isNarrow = useIsNarrow();
  const isActionBelow = isNarrow && !onPress;
  const contentStyle = [styles.content, isNarrow && styles.narrowContent];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={isNarrow && styles.titleLine}>
          <Text
            variant="rowTitle"
            color={isDisabled ? 'secondary' : titleColor}
            // A row that opens nothing is the only place to read its whole title.
            numberOfLines={onPress ? 3 : undefined}
            style={styles.title}
          >
            {title}
          </Text>
          {isNarrow && trailing}
        </View>
        {subtitle ? (
          <Text variant="detail" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {children}
        {isActionBelow && action && <TextLink {...action} style={styles.actionBelow} />}
      </View>
      {!isNarrow && trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {isSelected && (
        <View style={isNarrow && styles.narrowTick}>
          <Icon name="checkmark-circle" size={22} color="accent" />
        </View>
      )}
      {hasChevron && !isDisabled && (
        <View style={isNarrow && styles.narrowChevron}>
          <Icon name="chevron-forward" size={18} color="secondary" />
        </View>
      )}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          aria-selected={isSelected}
          disabled={isDisabled}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {!isActionBelow && action && <TextLink {...action} style={styles.action} />}
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: spacing.md - 1,
  },
  narrowContent: { gap: spacing.sm },
  texts: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    // A pill that does not fit goes above the title, which stays next to its subtitle.
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  title: { maxWidth: '100%' },
  // The margins absorb the excess height of the link's touch target.
  actionBelow: { marginVertical: -spacing.sm, justifyContent: 'flex-start' },
  narrowChevron: { marginHorizontal: -spacing.sm },
  narrowTick: { marginLeft: -spacing.xs, marginRight: -spacing.sm },
  trailing: { maxWidth: '42%', alignItems: 'flex-end' },
  action: { maxWidth: '40%', paddingRight: ROW_INSET },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
