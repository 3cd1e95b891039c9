import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { CloseDrafts } from '../../../hooks/useCloseDrafts';
import type { CloseDraft } from '../../../services/sync/closeDrafts';
import type { CloseShiftFormHandle } from './closeShiftSchema';

interface DraftAutosave {
  hasSaveError: boolean;
  /** Deletes the draft and stops saving. Call it once the close is queued. */
  finishDraft(): Promise<void>;
}

/** Saves the draft at each keystroke and each change of step or photo, without a re-render. */
export function useDraftAutosave(
  form: CloseShiftFormHandle,
  draft: Omit<CloseDraft, 'values'>,
  drafts: CloseDrafts,
): DraftAutosave {
  const [hasSaveError, setHasSaveError] = useState(false);
  const isFinished = useRef(false);

  const saveDraft = useEffectEvent(() => {
    if (isFinished.current) return;
    drafts.saveDraft({ ...draft, values: form.getValues() }).then(
      () => hasSaveError && setHasSaveError(false),
      () => setHasSaveError(true),
    );
  });

  useEffect(() => {
    saveDraft();
    return form.subscribe({ formState: { values: true }, callback: () => saveDraft() });
  }, [form, draft.step, draft.photoFileName]);

  return {
    hasSaveError,
    finishDraft() {
      isFinished.current = true;
      // The close is safe in the queue, and the Shift screen removes a leftover draft.
      return drafts.deleteDraft(draft.shift.clientId).catch(() => undefined);
    },
  };
}
