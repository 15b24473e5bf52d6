import { useState, type ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SectionFallback } from '@/components/SectionFallback';
import { useBankAccount } from '@/hooks/useBankAccount';
import { t } from '@/i18n';
import { formatIban, maskIban } from '@/utils/iban';

interface BankAccountSectionProps {
  employeeId: string;
  /** For the owner. Anyone else gets a link that unmasks the IBAN. */
  onEdit?(): void;
}

function IbanRow({ iban, onEdit }: { iban: string | null; onEdit?(): void }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const icon = <IconSquare icon="card-outline" tone={iban ? 'success' : 'neutral'} />;
  if (!iban) {
    return (
      <ListRow
        leading={icon}
        title={t(onEdit ? 'profile.iban.add' : 'profile.iban.label')}
        subtitle={t(onEdit ? 'profile.iban.addHint' : 'profile.iban.missing')}
        onPress={onEdit}
      />
    );
  }
  const toggle = {
    label: t(isRevealed ? 'profile.iban.hide' : 'profile.iban.show'),
    accessibilityLabel: t(isRevealed ? 'profile.iban.hideLabel' : 'profile.iban.showLabel'),
    onPress: () => setIsRevealed(!isRevealed),
  };
  return (
    <ListRow
      leading={icon}
      title={t('profile.iban.label')}
      subtitle={isRevealed ? formatIban(iban) : maskIban(iban)}
      action={onEdit ? undefined : toggle}
      onPress={onEdit}
    />
  );
}

export function BankAccountSection({ employeeId, onEdit }: BankAccountSectionProps): ReactElement {
  const query = useBankAccount(employeeId);
  return (
    <Section label={t('profile.iban.section')}>
      {query.data ? (
        <ListCard>
          <IbanRow iban={query.data.iban} onEdit={onEdit} />
        </ListCard>
      ) : (
        <SectionFallback query={query} />
      )}
    </Section>
  );
}
