import { memo, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Field, type FieldHandle } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { PhotoPicker } from '@/components/form/PhotoPicker';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { hasDetails, type DraftItem } from '@/utils/inspectionDraft';
import { optionalFreeTextField } from '@/validators/fields';

import { ItemNumber } from './ItemNumber';
import { ResultPicker } from './ResultPicker';

interface ChecklistItemCardProps {
  item: DraftItem;
  index: number;
  /** Marks the item if it has no result. */
  showsErrors: boolean;
  onChange(itemId: string, changes: Partial<DraftItem>): void;
  /** Only free items can be removed. */
  onRemove?(item: DraftItem): void;
  ref?: Ref<FieldHandle>;
}

/** Memoized, so that typing a note renders one card of a long checklist. */
export const ChecklistItemCard = memo(function ChecklistItemCard({
  item,
  index,
  showsErrors,
  onChange,
  onRemove,
  ref,
}: ChecklistItemCardProps): ReactElement {
  const { id, label, result } = item;
  const [isExpanded, setIsExpanded] = useState(false);
  const showsDetails = isExpanded || result === 'fail' || hasDetails(item);
  return (
    <Card style={styles.card}>
      <Field
        ref={ref}
        error={showsErrors && !result ? t('inspections.run.chooseResult') : undefined}
      >
        <View style={styles.heading}>
          <ItemNumber index={index} />
          <Text variant="rowTitle" style={pageStyles.fill}>
            {label}
          </Text>
        </View>
        <ResultPicker
          label={t('inspections.run.resultOf', { label })}
          value={result}
          onChange={(value) => onChange(id, { result: value })}
        />
      </Field>
      {showsDetails && (
        <>
          <Field label={t('inspections.run.note')}>
            <Input
              multiline
              aria-label={t('inspections.run.noteOf', { label })}
              placeholder={t('inspections.run.notePlaceholder')}
              maxLength={optionalFreeTextField.maxLength ?? undefined}
              value={item.note}
              onFocus={() => setIsExpanded(true)}
              onChangeText={(note) => onChange(id, { note })}
            />
          </Field>
          <PhotoPicker value={item.photo} onChange={(photo) => onChange(id, { photo })} />
        </>
      )}
      {(!showsDetails || onRemove) && (
        <View style={styles.links}>
          {!showsDetails && (
            <TextLink
              icon="add"
              label={t('inspections.run.addDetails')}
              accessibilityLabel={t('inspections.run.addDetailsTo', { label })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {onRemove && (
            <TextLink
              color="secondary"
              label={t('inspections.run.removeConfirm')}
              accessibilityLabel={t('inspections.run.remove', { label })}
              onPress={() => onRemove(item)}
              style={styles.removeLink}
            />
          )}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xs,
  },
  // The links are as tall as their touch targets; the card's gap and padding absorb the excess.
  links: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -spacing.sm - 2 },
  removeLink: { marginLeft: 'auto', paddingHorizontal: spacing.xs },
});
