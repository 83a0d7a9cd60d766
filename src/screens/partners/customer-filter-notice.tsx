import { FilterNotice } from '@/components/filter-notice';
import { useAppNavigation } from '@/navigation/hooks';
import { usePartner } from '@/services/partners';

/** Names the customer in a list's customerId parameter, and clears the parameter on request. */
export function CustomerFilterNotice({ customerId }: { customerId: string | undefined }) {
  const navigation = useAppNavigation();
  const customer = usePartner(customerId).data;
  if (!customer) return null;
  return <FilterNotice filter={customer.name} onClear={() => navigation.setParams({ customerId: undefined })} />;
}
