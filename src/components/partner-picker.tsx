import { useTranslation } from 'react-i18next';

import type { Search } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { createPartner, type Partner } from '@/services/generated';
import { usePartners } from '@/services/partners';
import { useCommand } from '@/services/use-command';

import { PickerList, PickerSheet } from './picker-sheet';
import { Button } from './ui';

export const PARTNER_KIND_ICONS = { customer: 'account-group', supplier: 'store', both: 'handshake' } as const;

interface PartnerPickerProps {
  kind: 'customer' | 'supplier';
  onPick: (partner: Partner) => void;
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
  const canCreate = useCan()('partner.write');
  const query = usePartners({ kind, q: search.query });
  const creation = useCommand((name: string, options) => createPartner({ body: { name, kind }, ...options }), {
    onSuccess: (partner) => onPick(partner),
  });
  const newName = search.text.trim();
  const isListed = query.data?.pages[0]?.data.some(({ name }) => name.toLowerCase() === newName.toLowerCase());

  return (
    <>
      <PickerList
        query={query}
        search={search}
        describeRow={({ name, contacts }) => ({
          title: name,
          subtitle: contacts[0]?.name,
          icon: PARTNER_KIND_ICONS[kind],
        })}
        empty={{ message: t(canCreate ? 'partners.createHint' : `partners.noneToChoose.${kind}`) }}
        onPick={([partner]) => onPick(partner)}
      />
      {canCreate && newName !== '' && !isListed && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('partners.createNamed', { name: newName })}
          isPending={creation.isPending}
          onPress={() => creation.run(newName)}
        />
      )}
    </>
  );
}
