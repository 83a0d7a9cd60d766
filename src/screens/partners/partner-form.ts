import { z } from 'zod';

import { allowBlank, email, optionalText, percent, requiredText, wholeNumber } from '@/lib/schemas';
import type { Partner, PartnerContact } from '@/services/generated';
import { zPartnerKind } from '@/services/generated/zod.gen';

const DEFAULT_TERMS_DAYS = 30;

export const partnerSchema = z.object({
  name: requiredText,
  kind: zPartnerKind,
  terms_days: wholeNumber,
  tax_id: optionalText,
  tax_rate_pct: allowBlank(percent),
  billing_address: optionalText,
  shipping_address: optionalText,
  contacts: z.array(
    z.object({ name: requiredText, role: optionalText, email: allowBlank(email), phone: optionalText }),
  ),
  version: z.number().optional(),
});

export type PartnerValues = z.input<typeof partnerSchema>;

export function buildContactValues({ name = '', role = '', email = '', phone = '' }: Partial<PartnerContact>) {
  return { name, role, email, phone };
}

export function buildPartnerValues(partner: Partial<Partner>): PartnerValues {
  return {
    name: partner.name ?? '',
    kind: partner.kind ?? 'customer',
    terms_days: String(partner.terms_days ?? DEFAULT_TERMS_DAYS),
    tax_id: partner.tax_id ?? '',
    tax_rate_pct: partner.tax_rate_pct ?? '',
    billing_address: partner.billing_address ?? '',
    shipping_address: partner.shipping_address ?? '',
    contacts: (partner.contacts ?? []).map(buildContactValues),
    ...(partner.id && { version: partner.version }),
  };
}
