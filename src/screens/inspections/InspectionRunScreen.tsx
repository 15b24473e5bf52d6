import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';

import { Field, type FieldHandle } from '@/components/form/Field';
import { Input } from '@/components/form/Input';
import { FormScreen } from '@/components/FormScreen';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/i18n';
import { formatDateTime } from '@/utils/dates';
import { describeMissingInput, type InspectionDraft } from '@/utils/inspectionDraft';
import { nameField } from '@/validators/fields';
import { MAX_ITEM_COUNT } from '@/validators/inspectionPlan';

import { ChecklistItemCard } from './ChecklistItemCard';
import { RunProgress } from './RunProgress';
import { useInspectionRun } from './useInspectionRun';

const MAX_LABEL_LENGTH = nameField.maxLength ?? undefined;

function Checklist({ draft }: { draft: InspectionDraft }): ReactElement {
  const run = useInspectionRun(draft);
  const isQuick = draft.planId === null;
  const errorMessage = run.showsErrors ? describeMissingInput(draft) : null;
  const firstUnansweredItem = draft.items.find(({ result }) => !result);
  const firstUnansweredRef = useRef<FieldHandle>(null);

  function submitChecklist(): void {
    firstUnansweredRef.current?.focus();
    void run.finishRun();
  }

  return (
    <FormScreen
      submitLabel={t('inspections.run.finish')}
      onSubmit={submitChecklist}
      isSubmitting={run.isFinishing}
      errorMessage={errorMessage}
      footer={draft.items.length > 0 && !errorMessage && <RunProgress draft={draft} />}
      header={
        <ScreenHeader
          title={isQuick ? t('inspections.quick.title') : draft.title}
          subtitle={t('inspections.run.startedAt', { time: formatDateTime(draft.startedAt) })}
          trailing={
            <IconButton
              icon="trash-outline"
              label={t('inspections.run.discard')}
              onPress={run.discardRun}
            />
          }
        />
      }
    >
      {isQuick && (
        <Field label={t('inspections.quick.name')}>
          <Input
            aria-label={t('inspections.quick.name')}
            placeholder={t('inspections.quick.namePlaceholder')}
            maxLength={MAX_LABEL_LENGTH}
            value={draft.title}
            onChangeText={(title) => run.changeText({ title })}
          />
        </Field>
      )}
      {draft.items.map((item, index) => (
        <ChecklistItemCard
          key={item.id}
          ref={item === firstUnansweredItem ? firstUnansweredRef : undefined}
          item={item}
          index={index}
          showsErrors={run.showsErrors}
          onChange={run.changeItem}
          onRemove={isQuick ? run.removeItem : undefined}
        />
      ))}
      {isQuick && draft.items.length < MAX_ITEM_COUNT && (
        <Field label={t('inspections.quick.newItem')} hint={t('inspections.quick.newItemHint')}>
          <Input
            aria-label={t('inspections.quick.newItem')}
            placeholder={t('inspections.quick.newItemPlaceholder')}
            maxLength={MAX_LABEL_LENGTH}
            value={draft.pendingLabel}
            returnKeyType="done"
            onChangeText={(pendingLabel) => run.changeText({ pendingLabel })}
            onSubmitEditing={run.addItem}
            trailing={
              <IconButton
                variant="primary"
                icon="add"
                label={t('inspections.quick.addItem')}
                isDisabled={draft.pendingLabel.trim() === ''}
                onPress={run.addItem}
              />
            }
          />
        </Field>
      )}
    </FormScreen>
  );
}

export function InspectionRunScreen({
  route,
}: StaticScreenProps<{ draftId: string }>): ReactElement {
  const draft = useInspectionDrafts().find(({ id }) => id === route.params.draftId);
  // The draft is already gone while the screen animates out.
  if (!draft) return <Screen header={<ScreenHeader title={t('inspections.result.title')} />} />;
  return <Checklist key={draft.id} draft={draft} />;
}
