import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import { PeriodStepper } from '@/screens/reports/PeriodStepper';
import type { Tone } from '@/theme';

import { usePayrollExport, type PayrollFile } from './usePayrollExport';

const FILE_OPTIONS: { value: PayrollFile; icon: IconName; tone: Tone }[] = [
  { value: 'xlsx', icon: 'grid-outline', tone: 'success' },
  { value: 'summary', icon: 'people-outline', tone: 'info' },
  { value: 'shifts', icon: 'list-outline', tone: 'orange' },
];

interface PayrollSheetProps {
  initialMonth: string;
  isVisible: boolean;
  onClose(): void;
}

/** Give it the `key` of `useSheet`. */
function PayrollSheet({ initialMonth, isVisible, onClose }: PayrollSheetProps): ReactElement {
  const [month, setMonth] = useState(initialMonth);
  const [file, setFile] = useState<PayrollFile>('xlsx');
  const { shareFile, cancelExport, isBusy, errorMessage } = usePayrollExport();

  function closeSheet(): void {
    cancelExport();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('timesheets.export.title')}
      subtitle={t('timesheets.export.subtitle')}
      onClose={closeSheet}
      footer={
        <>
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            icon="share-outline"
            label={t('timesheets.export.share')}
            isBusy={isBusy}
            onPress={() => shareFile({ month, file })}
          />
        </>
      }
    >
      <PeriodStepper month={month} onChange={setMonth} />
      <ListCard>
        {FILE_OPTIONS.map(({ value, icon, tone }) => (
          <ListRow
            key={value}
            leading={<IconSquare icon={icon} tone={tone} />}
            title={t(`timesheets.export.formats.${value}.title`)}
            subtitle={t(`timesheets.export.formats.${value}.hint`)}
            isSelected={value === file}
            onPress={() => setFile(value)}
          />
        ))}
      </ListCard>
      <Banner message={t('timesheets.export.notice')} />
    </BottomSheet>
  );
}

/** A header button, and the sheet that it opens on `month`. */
export function PayrollExport({ month }: { month: string }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="share-outline" label={t('timesheets.export.open')} onPress={sheet.open} />
      <PayrollSheet
        key={sheet.key}
        initialMonth={month}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
      />
    </>
  );
}
