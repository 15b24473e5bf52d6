import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SignalStatus } from '@/components/SignalStatus';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils/joinDetails';

import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportPreview } from './ImportPreview';
import { ImportStart } from './ImportStart';
import { translateCount } from './importTexts';
import { useStaffImport, type StaffImport } from './useStaffImport';

function StepContent({ step, setDateOrder }: StaffImport): ReactElement {
  switch (step.name) {
    case 'start':
      return <ImportStart />;
    case 'checking':
      return (
        <SignalStatus
          isWaiting
          icon="document-text-outline"
          tone="accent"
          title={t('imports.progress.checking')}
          message={t('imports.progress.checkingMessage')}
        />
      );
    case 'dateQuestion':
      return <DateOrderQuestion question={step.question} onAnswer={setDateOrder} />;
    case 'preview':
      return <ImportPreview step={step} onChangeDateOrder={() => setDateOrder(undefined)} />;
    case 'importing':
      return (
        <SignalStatus
          isWaiting
          icon="people-outline"
          tone="accent"
          title={translateCount('imports.progress.importing', step.personCount)}
          message={t('imports.progress.importingMessage')}
        />
      );
    case 'done': {
      const { createdCount, badRowCount } = step.result;
      const leftOutMessage = translateCount('imports.result.leftOut', badRowCount);
      return (
        <>
          <SignalStatus
            icon="checkmark"
            tone="success"
            title={translateCount('imports.result.title', createdCount)}
            message={t(createdCount > 0 ? 'imports.result.message' : 'imports.result.unchanged')}
          />
          {badRowCount > 0 && <Banner tone="warning" message={leftOutMessage} />}
        </>
      );
    }
  }
}

function StepActions({ step, chooseFile, confirmImport }: StaffImport): ReactElement {
  const navigation = useNavigation();
  if (step.name === 'done') return <Button label={t('common.done')} onPress={navigation.goBack} />;

  const errorMessage = 'errorMessage' in step && step.errorMessage;
  const errorBanner = errorMessage ? <Banner tone="danger" message={errorMessage} /> : null;
  if (step.name === 'preview' && step.preview.newPeople.length > 0) {
    const { newPeople, badRows } = step.preview;
    return (
      <>
        {errorBanner}
        {badRows.length > 0 && (
          <Text variant="detail" color="secondary" align="center">
            {translateCount('imports.preview.leftOut', badRows.length)}
          </Text>
        )}
        <Button
          label={translateCount('imports.preview.confirm', newPeople.length)}
          onPress={confirmImport}
        />
      </>
    );
  }
  return (
    <>
      {errorBanner}
      <Button
        variant={step.name === 'dateQuestion' ? 'secondary' : 'primary'}
        icon="folder-open-outline"
        label={t(step.file ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
        onPress={chooseFile}
      />
    </>
  );
}

export function StaffImportScreen(): ReactElement {
  const staffImport = useStaffImport();
  const { step, chooseFile } = staffImport;
  const preview = step.name === 'preview' ? step.preview : null;
  const source = joinDetails(step.file?.name, preview?.sheetName);
  const isWaiting = step.name === 'checking' || step.name === 'importing';
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('imports.title')}
          subtitle={source || t('imports.subtitle')}
          trailing={
            Boolean(preview?.newPeople.length) && (
              <IconButton
                icon="folder-open-outline"
                label={t('imports.chooseAnotherFile')}
                onPress={chooseFile}
              />
            )
          }
        />
      }
      footer={!isWaiting && <StepActions {...staffImport} />}
    >
      <View style={[styles.content, (isWaiting || step.name === 'done') && styles.centered]}>
        <StepContent {...staffImport} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
  centered: { justifyContent: 'center', paddingBottom: spacing.xxl * 2 },
});
