import { zodResolver } from '@hookform/resolvers/zod';
import omit from 'lodash/omit';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSubmit } from '@/components/form';
import { allowBlank, email, optionalText, percent, requiredText } from '@/lib/schemas';
import { useAppNavigation } from '@/navigation/hooks';
import { type Company, updateCompany } from '@/services/generated';

const companySchema = z.object({
  name: requiredText,
  address: optionalText,
  email: allowBlank(email),
  phone: optionalText,
  tax_id: optionalText,
  tax_rate_pct: allowBlank(percent),
  payment_instructions: optionalText,
  scrap_reasons: z.array(z.object({ text: requiredText })).transform((reasons) => reasons.map(({ text }) => text)),
  version: z.number(),
});

/** The company is replaced as a whole, so each of its editors holds every field and shows some. */
export function useCompanyForm(company: Company) {
  const navigation = useAppNavigation();
  const storedValues: z.input<typeof companySchema> = {
    ...omit(company, 'id', 'currency'),
    scrap_reasons: company.scrap_reasons.map((text) => ({ text })),
  };
  const form = useForm({ resolver: zodResolver(companySchema), defaultValues: storedValues });
  const submission = useSubmit(
    form,
    (body) => updateCompany({ body }),
    () => navigation.goBack(),
  );
  return { form, storedValues, ...submission };
}
