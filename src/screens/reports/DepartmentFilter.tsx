import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { IconButton } from '@/components/IconButton';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { UnitList } from '@/components/UnitList';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type { Reference } from '@/validators/references';

interface DepartmentFilterProps {
  /** Null stands for all departments. */
  department: Reference | null;
  onChange(department: Reference | null): void;
}

/** A header button, and the sheet that it opens. */
export function DepartmentFilter({ department, onChange }: DepartmentFilterProps): ReactElement {
  const sheet = useSheet();

  function selectDepartment(selection: Reference | null): void {
    onChange(selection);
    sheet.close();
  }

  return (
    <>
      <IconButton
        icon={department ? 'funnel' : 'funnel-outline'}
        color={department ? 'accent' : 'default'}
        label={t('reports.filter')}
        onPress={sheet.open}
      />
      <BottomSheet
        isScrollable={false}
        isVisible={sheet.isVisible}
        title={t('reports.department')}
        onClose={sheet.close}
      >
        <UnitList
          kind="department"
          selectedId={department?.id ?? null}
          onSelect={selectDepartment}
          header={
            <ListCard>
              <ListRow
                leading={<IconSquare icon="people-outline" />}
                title={t('reports.allDepartments')}
                isSelected={department === null}
                onPress={() => selectDepartment(null)}
              />
            </ListCard>
          }
        />
      </BottomSheet>
    </>
  );
}
