import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconSquare } from '@/components/IconSquare';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StatusPill } from '@/components/StatusPill';
import { useInspectionDrafts } from '@/hooks/useInspectionDrafts';
import { t } from '@/i18n';
import { describeProgress, getDraftTitle, hasInput } from '@/utils/inspectionDraft';

export function DraftList(): ReactElement | null {
  const navigation = useNavigation();
  const drafts = useInspectionDrafts().filter(hasInput);
  if (drafts.length === 0) return null;
  return (
    <Section label={t('inspections.run.inProgress')}>
      <ListCard>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            leading={<IconSquare icon="play-outline" tone="info" />}
            title={getDraftTitle(draft)}
            subtitle={describeProgress(draft)}
            trailing={<StatusPill label={t('inspections.run.resume')} tone="accent" />}
            onPress={() => navigation.navigate('InspectionRun', { draftId: draft.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
