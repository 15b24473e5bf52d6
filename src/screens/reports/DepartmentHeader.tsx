import type { ReactElement, ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UnitList } from '@/components/UnitList';
import { useSheet } from '@/hooks/useSheet';
import { t } from '@/i18n';
import type { Reference } from '@/validators/references';

interface DepartmentHeaderProps {
  title: string;
  trailing: ReactNode;
  /** Null stands for all departments. */
  department: Reference | null;
  onChange(department: Reference | null): void;
}

/** A screen header whose subtitle names the chosen department and opens a sheet to change it. */
export function DepartmentHeader({
  department,
  onChange,
  ...headerProps
}: DepartmentHeaderProps): ReactElement {
  const sheet = useSheet();

  function selectDepartment(selection: Reference | null): void {
    onChange(selection);
    sheet.close();
  }

  return (
    <>
      <ScreenHeader
        {...headerProps}
        subtitle={department?.name ?? t('reports.allDepartments')}
        subtitleAction={{ label: t('reports.filter'), onPress: sheet.open }}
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
