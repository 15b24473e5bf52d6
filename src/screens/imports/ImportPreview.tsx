import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { StatTile } from '@/components/StatTile';
import { UNIT_ICONS } from '@/components/UnitList';
import { t } from '@/i18n';
import type { StaffImportPreview } from '@/services/generated/api';

import { formatCount, formatNames, translateCount } from './importTexts';
import { PreviewRows, type PreviewGroup } from './PreviewRows';
import type { PreviewStep } from './useStaffImport';

const GROUPS = [
  { group: 'new', color: 'success' },
  { group: 'existing', color: 'default' },
  { group: 'bad', color: 'danger' },
] as const;

const NOTES = [
  { field: 'newDepartments', ...UNIT_ICONS.department },
  { field: 'newTitles', ...UNIT_ICONS.title },
  { field: 'ignoredHeadings', icon: 'eye-off-outline', tone: 'neutral' },
] as const;

function chooseFirstGroup({ badRows, newPeople }: StaffImportPreview): PreviewGroup {
  if (badRows.length > 0) return 'bad';
  return newPeople.length > 0 ? 'new' : 'existing';
}

function PreviewNotes({ preview }: { preview: StaffImportPreview }): ReactElement | null {
  const notes = NOTES.filter(({ field }) => preview[field].length > 0);
  if (notes.length === 0) return null;
  return (
    <ListCard>
      {notes.map(({ field, icon, tone }) => (
        <ListRow
          key={field}
          leading={<IconSquare icon={icon} tone={tone} />}
          title={translateCount(`imports.preview.${field}`, preview[field].length)}
          subtitle={formatNames(preview[field])}
        />
      ))}
    </ListCard>
  );
}

interface ImportPreviewProps {
  step: PreviewStep;
  onChangeDateOrder(): void;
}

export function ImportPreview({ step, onChangeDateOrder }: ImportPreviewProps): ReactElement {
  const { preview, dateOrder } = step;
  const [selectedGroup, setSelectedGroup] = useState(chooseFirstGroup(preview));
  const rows = { new: preview.newPeople, existing: preview.existingPeople, bad: preview.badRows };
  return (
    <>
      {dateOrder && (
        <Banner
          icon="calendar-outline"
          message={t(`imports.dates.answer.${dateOrder}`)}
          action={{ label: t('imports.dates.change'), onPress: onChangeDateOrder }}
        />
      )}
      <PreviewNotes preview={preview} />
      <Row>
        {GROUPS.map(({ group, color }) => (
          <StatTile
            key={group}
            figure={formatCount(rows[group].length)}
            figureColor={rows[group].length > 0 ? color : 'secondary'}
            label={t(`imports.preview.tabs.${group}`)}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </Row>
      <PreviewRows key={selectedGroup} group={selectedGroup} rows={rows[selectedGroup]} />
    </>
  );
}
