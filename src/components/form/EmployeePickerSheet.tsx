import type { ReactElement } from 'react';

import { useColleagues } from '@/hooks/useColleagues';
import { useSearch } from '@/hooks/useSearch';
import { t } from '@/i18n';
import type { Reference } from '@/validators/references';

import { Avatar } from '../Avatar';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';

type EmployeePickerSheetProps = { title: string; isVisible: boolean; onClose(): void } & (
  | { isMultiple?: false; value: Reference | null; onChange(value: Reference): void }
  | { isMultiple: true; value: readonly Reference[]; onChange(values: Reference[]): void }
);

interface ColleagueListProps {
  isSelected(employeeId: string): boolean;
  onSelect(employee: Reference): void;
}

function ColleagueList({ isSelected, onSelect }: ColleagueListProps): ReactElement {
  const search = useSearch();
  const query = useColleagues(search.term);
  return (
    <PagedList
      query={query}
      header={
        <SearchField
          placeholder={t('staff.searchByName')}
          value={search.text}
          onChangeText={search.setText}
        />
      }
      renderItem={({ id, fullName, titleName }) => (
        <ListRow
          leading={<Avatar name={fullName} />}
          title={fullName}
          subtitle={titleName}
          isSelected={isSelected(id)}
          onPress={() => onSelect({ id, name: fullName })}
        />
      )}
      empty={
        <EmptyState
          icon="search-outline"
          title={t('staff.noMatchTitle')}
          message={t('staff.noMatchMessage')}
        />
      }
    />
  );
}

/** An unbound picker of active colleagues. A choice closes it, unless `isMultiple` is set. */
export function EmployeePickerSheet(props: EmployeePickerSheetProps): ReactElement {
  const { title, isVisible, onClose } = props;

  function isSelected(employeeId: string): boolean {
    if (props.isMultiple) return props.value.some(({ id }) => id === employeeId);
    return props.value?.id === employeeId;
  }

  function selectEmployee(employee: Reference): void {
    if (props.isMultiple) {
      const others = props.value.filter(({ id }) => id !== employee.id);
      props.onChange(isSelected(employee.id) ? others : [...others, employee]);
    } else {
      props.onChange(employee);
      onClose();
    }
  }

  return (
    <BottomSheet
      isScrollable={false}
      isVisible={isVisible}
      title={title}
      subtitle={props.isMultiple ? t('staff.selectedCount', { count: props.value.length }) : null}
      footer={props.isMultiple && <Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <ColleagueList isSelected={isSelected} onSelect={selectEmployee} />
    </BottomSheet>
  );
}
