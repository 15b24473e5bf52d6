import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Banner } from '@/components/Banner';
import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useSelectCompany } from '@/hooks/useSignIn';
import { t } from '@/i18n';
import { describeError } from '@/services/errors';
import { useTheme } from '@/theme';

import type { SignInScreenProps } from './types';
import { useSignInRestart } from './useSignInRestart';

export function CompanyChoiceScreen({
  navigation,
  route,
}: SignInScreenProps<'CompanyChoice'>): ReactElement {
  const { setupToken, memberships, canCreateCompany } = route.params;
  const { colors } = useTheme();
  const selectCompany = useSelectCompany(setupToken);
  useSignInRestart(selectCompany.error);
  const pendingCompanyId = selectCompany.isPending ? selectCompany.variables.companyId : null;
  const wording = canCreateCompany ? 'employeeOnly' : 'severalCompanies';

  return (
    <Screen
      header={<ScreenHeader title={t(`signIn.companyChoice.${wording}.title`)} />}
      hasOfflineBanner={false}
    >
      <Text color="secondary">{t(`signIn.companyChoice.${wording}.message`)}</Text>
      {selectCompany.error && <Banner tone="danger" message={describeError(selectCompany.error)} />}
      <Section label={t('signIn.companyChoice.memberships', { count: memberships.length })}>
        <ListCard>
          {memberships.map(({ companyId, companyName, role }) => (
            <ListRow
              key={companyId}
              leading={<Avatar name={companyName} />}
              title={companyName}
              subtitle={t(`signIn.companyChoice.continueAs.${role}`)}
              trailing={
                companyId === pendingCompanyId && (
                  <ActivityIndicator aria-label={t('components.loading')} color={colors.accent} />
                )
              }
              isDisabled={selectCompany.isPending}
              onPress={() => selectCompany.mutate({ companyId })}
            />
          ))}
        </ListCard>
      </Section>
      {canCreateCompany && (
        <Section label={t('signIn.companyChoice.newCompany')}>
          <ListCard>
            <ListRow
              leading={<IconSquare icon="add" />}
              title={t('signIn.companyChoice.create')}
              subtitle={t('signIn.companySetup.subtitle')}
              isDisabled={selectCompany.isPending}
              onPress={() => navigation.navigate('CompanySetup', { setupToken })}
            />
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
