import { useState, type ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ImportBadRow, ImportExistingPerson, ImportNewPerson } from '@/services/generated/api';
import { joinDetails } from '@/utils/joinDetails';

import { describeProblem, describeTerms, formatCount } from './importTexts';

const PAGE_SIZE = 30;

export type PreviewGroup = 'new' | 'existing' | 'bad';
type PreviewRow = ImportNewPerson | ImportExistingPerson | ImportBadRow;

function NewPersonRow({ person }: { person: ImportNewPerson }): ReactElement {
  const job = joinDetails(person.title, person.department);
  return (
    <ListRow
      leading={<Avatar name={person.fullName} />}
      title={person.fullName}
      subtitle={[person.email, job, describeTerms(person)].filter(Boolean).join('\n')}
    >
      {person.role === 'manager' && (
        <Text variant="label" color="accent">
          {t('imports.preview.manager')}
        </Text>
      )}
    </ListRow>
  );
}

function ExistingPersonRow({ person }: { person: ImportExistingPerson }): ReactElement {
  const { fullName, email, rowNumber, status } = person;
  return (
    <ListRow
      leading={<Avatar name={fullName} />}
      title={fullName}
      subtitle={`${t('imports.preview.row', { rowNumber })} · ${email}`}
      trailing={status === 'exited' && <StatusPill label={t('imports.preview.exited')} />}
    />
  );
}

function BadRow({ row }: { row: ImportBadRow }): ReactElement {
  const { rowNumber, fullName, problems } = row;
  return (
    <ListRow
      leading={<IconSquare icon="alert-circle-outline" tone="danger" />}
      title={joinDetails(t('imports.preview.row', { rowNumber }), fullName)}
    >
      {problems.map((problem) => (
        <Text key={problem.column} variant="detail" color="danger">
          {describeProblem(problem)}
        </Text>
      ))}
    </ListRow>
  );
}

function renderRow(row: PreviewRow): ReactElement {
  if ('problems' in row) return <BadRow key={row.rowNumber} row={row} />;
  if ('status' in row) return <ExistingPersonRow key={row.rowNumber} person={row} />;
  return <NewPersonRow key={row.rowNumber} person={row} />;
}

/** Shows a page at a time, because a group can hold 10,000 rows. */
export function PreviewRows({
  group,
  rows,
}: {
  group: PreviewGroup;
  rows: PreviewRow[];
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = rows.length - visibleCount;
  if (rows.length === 0) {
    const title = t(`imports.preview.empty.${group}`);
    return <EmptyState isCompact icon="checkmark-outline" tone="neutral" title={title} />;
  }
  return (
    <>
      <Section label={t(`imports.preview.sections.${group}`)}>
        <ListCard>{rows.slice(0, visibleCount).map(renderRow)}</ListCard>
      </Section>
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          size="small"
          label={t('imports.preview.showMore', { number: formatCount(hiddenCount) })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
