import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { PhotoPicker } from '@/components/form/PhotoPicker';
import { IconButton } from '@/components/IconButton';
import { pageStyles } from '@/components/pageStyles';
import { Text } from '@/components/Text';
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
}

/** Memoized, so that typing a note renders one card of a long checklist. */
export const ChecklistItemCard = memo(function ChecklistItemCard({
  item,
  index,
  showsErrors,
  onChange,
  onRemove,
}: ChecklistItemCardProps): ReactElement {
  const { id, label, result } = item;
  const [isExpanded, setIsExpanded] = useState(false);
  const showsDetails = isExpanded || result === 'fail' || hasDetails(item);
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <ItemNumber index={index} />
        <Text variant="rowTitle" style={pageStyles.fill}>
          {label}
        </Text>
        <View style={styles.controls}>
          {!showsDetails && (
            <IconButton
              variant="plain"
              color="accent"
              icon="create-outline"
              label={t('inspections.run.addDetailsTo', { label })}
              onPress={() => setIsExpanded(true)}
            />
          )}
          {onRemove && (
            <IconButton
              variant="plain"
              color="secondary"
              icon="trash-outline"
              label={t('inspections.run.remove', { label })}
              onPress={() => onRemove(item)}
            />
          )}
        </View>
      </View>
      <Field error={showsErrors && !result ? t('inspections.run.chooseResult') : undefined}>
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
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // The touch targets overlap the card's padding, so they add no height to the heading.
  controls: { flexDirection: 'row', margin: -spacing.sm },
});
