import { t } from 'i18next';
import { z } from 'zod';

import { email, newPassword, optionalReference, requiredText } from '@/lib/schemas';
import type { User } from '@/services/generated';

export const userSchema = z
  .object({
    name: requiredText,
    email,
    role: optionalReference,
    site_ids: z.array(z.string()),
    department_ids: z.array(z.string()),
    sets_password: z.boolean(),
    password: z.string(),
    version: z.number().optional(),
  })
  .refine(({ sets_password, password }) => !sets_password || newPassword.safeParse(password).success, {
    path: ['password'],
    error: () => t('fieldErrors.short_password'),
  })
  .transform(({ role, sets_password, password, ...fields }) => ({
    ...fields,
    role_id: role?.id,
    password: sets_password ? password : undefined,
  }));

export function buildUserValues(user: Partial<User>, setsPassword: boolean): z.input<typeof userSchema> {
  return {
    name: user.name ?? '',
    email: user.email ?? '',
    role: user.role_id ? { id: user.role_id, name: user.role_name ?? '' } : null,
    site_ids: user.site_ids ?? [],
    department_ids: user.department_ids ?? [],
    sets_password: setsPassword,
    password: '',
    version: user.version,
  };
}
