import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailRow } from '@/components/DetailRow';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SignalStatus } from '@/components/SignalStatus';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ImportColumn } from '@/services/generated/api';
import { spacing, type Tone } from '@/theme';

import { useShareTemplate } from './useShareTemplate';
import { IMPORT_LIMIT_MB } from './useStaffImport';

function ColumnPills({ columns, tone }: { columns: ImportColumn[]; tone: Tone }): ReactElement {
  return (
    <View style={styles.pills}>
      {columns.map((column) => (
        <StatusPill key={column} tone={tone} label={t(`imports.columns.${column}`)} />
      ))}
    </View>
  );
}

export function ImportStart(): ReactElement {
  const { shareTemplate, isBusy } = useShareTemplate();
  return (
    <>
      <SignalStatus
        icon="people-outline"
        tone="accent"
        title={t('imports.start.heading')}
        message={t('imports.start.message')}
      />
      <Section label={t('imports.start.columns')}>
        <ListCard>
          <DetailRow
            isStacked
            label={t('imports.start.required')}
            value={
              <ColumnPills
                tone="accent"
                columns={['full_name', 'email', 'hire_date', 'annual_leave_days']}
              />
            }
          />
          <DetailRow
            isStacked
            label={t('imports.start.optional')}
            value={
              <ColumnPills
                tone="neutral"
                columns={['department', 'title', 'role', 'used_leave_days']}
              />
            }
          />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          leading={<IconSquare icon="download-outline" tone="success" />}
          title={t('imports.start.template')}
          subtitle={t('imports.start.templateHint')}
          onPress={shareTemplate}
          isDisabled={isBusy}
        />
      </ListCard>
      <Text variant="detail" color="secondary" align="center">
        {t('imports.start.limits', { limitMb: IMPORT_LIMIT_MB })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + 2 },
});
