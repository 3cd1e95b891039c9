import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { createSerialExecutor } from '../services/serialExecutor';
import { CLOSE_DRAFTS, isDraftEmpty, type CloseDraft } from '../services/sync/closeDrafts';
import { useDraftStore } from './useDraftStore';

/** Keeps each read-modify-write of the shared entry apart from the next. */
const runSerially = createSerialExecutor();

export type CloseDrafts = {
  /** The drafts at the last load. Undefined until they have been read. */
  data: CloseDraft[] | undefined;
  error: unknown;
  refetch(): Promise<void>;
  /** Changes storage only, so that a keystroke re-renders nothing. */
  saveDraft(draft: CloseDraft): Promise<void>;
  /** Changes storage only, and leaves the photo file to the caller. */
  deleteDraft(shiftClientId: string): Promise<void>;
};

/** The unfinished Close Shift forms. They are read each time the screen gains focus. */
export function useCloseDrafts(): CloseDrafts {
  const draftStore = useDraftStore();
  const [state, setState] = useState<{ data?: CloseDraft[]; error?: unknown }>({});

  const refetch = useCallback(async () => {
    try {
      await runSerially(async () => {
        setState({ data: (await draftStore.loadDraft(CLOSE_DRAFTS)) ?? [] });
      });
    } catch (error) {
      setState(({ data }) => ({ data, error }));
    }
  }, [draftStore]);
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function replaceDraft(shiftClientId: string, replacements: CloseDraft[]): Promise<void> {
    return runSerially(async () => {
      const drafts = (await draftStore.loadDraft(CLOSE_DRAFTS)) ?? [];
      const otherDrafts = drafts.filter(({ shift }) => shift.clientId !== shiftClientId);
      await draftStore.saveDraft(CLOSE_DRAFTS, [...otherDrafts, ...replacements]);
    });
  }

  return {
    data: state.data,
    error: state.error,
    refetch,
    saveDraft: (draft) => replaceDraft(draft.shift.clientId, isDraftEmpty(draft) ? [] : [draft]),
    deleteDraft: (shiftClientId) => replaceDraft(shiftClientId, []),
  };
}
