import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback, Screen } from '../../components';
import { useCloseDrafts } from '../../hooks/useCloseDrafts';
import type { RootScreenProps } from '../../navigation/types';
import { createCloseDraft } from '../../services/sync/closeDrafts';
import { CloseShiftForm } from './closeShift/CloseShiftForm';

/** The shift comes from the route, so that the form outlives a force-close of that shift. */
export function CloseShiftScreen({ route }: RootScreenProps<'CloseShift'>): ReactNode {
  const { t } = useTranslation();
  const { shift } = route.params;
  const drafts = useCloseDrafts();

  if (!drafts.data) {
    return (
      <Screen title={t('closeShift.title')} hideBanner>
        <QueryFallback query={drafts} />
      </Screen>
    );
  }
  const savedDraft = drafts.data.find((draft) => draft.shift.clientId === shift.clientId);
  return <CloseShiftForm initialDraft={savedDraft ?? createCloseDraft(shift)} drafts={drafts} />;
}
