import { z } from 'zod';

import { getServerTimeMs } from '../../domain/serverClock';
import { DENOMINATIONS } from '../../domain/shiftTotals';
import type { DraftDefinition } from './DraftStore';

export const CLOSE_STEPS = ['float', 'figures', 'count', 'photo', 'summary'] as const;
export type CloseStep = (typeof CLOSE_STEPS)[number];

const closeDraftSchema = z.object({
  shift: z.object({
    clientId: z.string(),
    shopId: z.string(),
    shopName: z.string(),
    clockInAt: z.string(),
  }),
  startedAt: z.string(),
  step: z.enum(CLOSE_STEPS),
  photoFileName: z.string().nullable(),
  /** The text as typed. `quantities` follows the order of `DENOMINATIONS`. */
  values: z.object({
    commission: z.string(),
    balance: z.string(),
    quantities: z.array(z.string()).length(DENOMINATIONS.length),
    coins: z.string(),
    note: z.string(),
  }),
});

export type CloseDraft = z.infer<typeof closeDraftSchema>;
export type ClosingShift = CloseDraft['shift'];

/** One entry holds every draft, so that the draft of a force-closed shift can still be found. */
export const CLOSE_DRAFTS: DraftDefinition<CloseDraft[]> = {
  name: 'close-shift',
  version: 1,
  schema: z.array(closeDraftSchema),
};

export function createCloseDraft(shift: ClosingShift): CloseDraft {
  return {
    shift,
    startedAt: new Date(getServerTimeMs()).toISOString(),
    step: 'float',
    photoFileName: null,
    values: {
      commission: '',
      balance: '',
      quantities: DENOMINATIONS.map(() => ''),
      coins: '',
      note: '',
    },
  };
}

export function isDraftEmpty({ values, photoFileName }: CloseDraft): boolean {
  const texts = Object.values(values).flat();
  return photoFileName === null && texts.every((text) => text === '');
}
