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

function PayrollExportForm({ initialMonth }: { initialMonth: string }): ReactElement {
  const [month, setMonth] = useState(initialMonth);
  const [file, setFile] = useState<PayrollFile>('xlsx');
  const { shareFile, isBusy, errorMessage } = usePayrollExport();
  return (
    <>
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
      {errorMessage ? (
        <Banner tone="danger" message={errorMessage} />
      ) : (
        <Banner message={t('timesheets.export.notice')} />
      )}
      <Button
        icon="share-outline"
        label={t('timesheets.export.share')}
        isBusy={isBusy}
        onPress={() => shareFile({ month, file })}
      />
    </>
  );
}

/** A header button, and the sheet that it opens on `month`. */
export function PayrollExport({ month }: { month: string }): ReactElement {
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="share-outline" label={t('timesheets.export.open')} onPress={sheet.open} />
      <BottomSheet
        isVisible={sheet.isVisible}
        title={t('timesheets.export.title')}
        subtitle={t('timesheets.export.subtitle')}
        onClose={sheet.close}
      >
        <PayrollExportForm initialMonth={month} />
      </BottomSheet>
    </>
  );
}
