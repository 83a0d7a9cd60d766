import { useTranslation } from 'react-i18next';

import type { Search } from '@/hooks/use-search';
import { usePartners } from '@/services/partners';

import { PickerList, PickerSheet } from './picker-sheet';

type ListedPartner = NonNullable<ReturnType<typeof usePartners>['data']>['pages'][number]['data'][number];

interface PartnerPickerProps {
  kind: 'customer' | 'supplier';
  onPick: (partner: ListedPartner) => void;
  onClose: () => void;
}

export function PartnerPicker(props: PartnerPickerProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet title={t(`partners.choose.${props.kind}`)} onClose={props.onClose}>
      {(search) => <PartnerChoices {...props} search={search} />}
    </PickerSheet>
  );
}

function PartnerChoices({ kind, onPick, search }: PartnerPickerProps & { search: Search }) {
  const { t } = useTranslation();
  return (
    <PickerList
      query={usePartners({ kind, q: search.query })}
      search={search}
      describeRow={({ name }) => ({ title: name, icon: kind === 'customer' ? 'account-group' : 'store' })}
      empty={{ message: t('partners.emptyMessage') }}
      onPick={([partner]) => onPick(partner)}
    />
  );
}
