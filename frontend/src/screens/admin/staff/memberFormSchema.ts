import { z } from 'zod';

import { createAmountSchema, emailSchema, nameSchema } from '../../../components';
import { i18n } from '../../../locales/i18n';

export const ROLES = ['employee', 'manager', 'owner'] as const;

export const memberFormSchema = z
  .object({
    name: nameSchema,
    email: emailSchema,
    role: z.enum(ROLES),
    wage: createAmountSchema(),
    shopIds: z.array(z.string()),
  })
  .refine(({ role, shopIds }) => role === 'owner' || shopIds.length > 0, {
    path: ['shopIds'],
    error: () => i18n.t('staff.form.shopRequired'),
    // By default zod skips this rule while another field is invalid.
    when: () => true,
  });

export type MemberFormValues = z.output<typeof memberFormSchema>;
