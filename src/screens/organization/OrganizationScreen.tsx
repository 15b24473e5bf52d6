import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UnitList } from '@/components/UnitList';
import { UnitSheet } from '@/components/UnitSheet';
import { UnsentEntries } from '@/components/UnsentEntries';
import { useSheet } from '@/hooks/useSheet';
import { UNIT_OPERATIONS, type UnitKind } from '@/hooks/useUnits';
import { t } from '@/i18n';
import type { UnitSummary } from '@/services/generated/api';

import { DeleteUnitButton } from './DeleteUnitButton';

const KIND_OPTIONS = [
  { value: 'department', label: t('organization.department.plural') },
  { value: 'title', label: t('organization.title.plural') },
] as const;

export function OrganizationScreen({
  route,
}: StaticScreenProps<{ kind?: UnitKind } | undefined>): ReactElement {
  const [kind, setKind] = useState(route.params?.kind ?? 'department');
  const sheet = useSheet<UnitSummary>();
  const addUnit = (): void => sheet.open();
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('organization.screenTitle')}
          trailing={
            <IconButton
              variant="primary"
              icon="add"
              label={t(`organization.${kind}.add`)}
              onPress={addUnit}
            />
          }
        />
      }
    >
      <UnitList
        kind={kind}
        onSelect={sheet.open}
        onAdd={addUnit}
        header={
          <>
            <SegmentedControl<UnitKind>
              label={t('organization.screenTitle')}
              options={KIND_OPTIONS}
              value={kind}
              onChange={setKind}
            />
            <UnsentEntries operations={Object.values(UNIT_OPERATIONS[kind])} />
          </>
        }
      />
      <UnitSheet
        key={sheet.key}
        kind={kind}
        unit={sheet.subject}
        isVisible={sheet.isVisible}
        onClose={sheet.close}
        secondaryAction={
          sheet.subject && (
            <DeleteUnitButton kind={kind} unit={sheet.subject} onDeleted={sheet.close} />
          )
        }
      />
    </Screen>
  );
}
