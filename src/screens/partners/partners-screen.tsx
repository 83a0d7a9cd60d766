import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PARTNER_KIND_ICONS } from '@/components/partner-picker';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, RowGroup, SegmentedControl } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { usePartners } from '@/services/partners';

const FILTERS = ['all', 'customer', 'supplier', 'archived'] as const;
const KIND_TONES = { customer: 'blue', supplier: 'cyan', both: 'violet' } as const;

export function PartnersScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('partner.write');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>(useRouteParams<'Partners'>()?.kind ?? 'all');
  const search = useSearch();
  const kind = filter === 'customer' || filter === 'supplier' ? filter : undefined;
  const query = usePartners({ kind, status: filter === 'archived' ? filter : undefined, q: search.query });
  const openEditor = () => navigation.navigate('PartnerEditor', { kind });

  return (
    <Screen
      title={t('partners.title')}
      actions={canWrite && <IconButton icon="plus" label={t(`partners.new.${kind ?? 'all'}`)} onPress={openEditor} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('partners.searchPlaceholder')}
        isFiltered={filter === 'archived'}
        filters={
          <SegmentedControl
            options={FILTERS.map((value) => ({ value, label: t(`partners.filters.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        }
        renderRow={(partner) => (
          <RowGroup>
            <ListRow
              icon={PARTNER_KIND_ICONS[partner.kind]}
              tone={partner.archived ? 'slate' : KIND_TONES[partner.kind]}
              title={partner.name}
              subtitle={joinParts(t(`partners.kinds.${partner.kind}`), partner.contacts[0]?.name)}
              onPress={() => navigation.navigate('Partner', { id: partner.id })}
            />
          </RowGroup>
        )}
        empty={{
          icon: 'account-group',
          message: t('partners.emptyMessage'),
          actions: canWrite && (
            <>
              <Button icon="plus" label={t(`partners.add.${kind ?? 'all'}`)} onPress={openEditor} />
              <Button
                variant="text"
                icon="file-upload"
                label={t('partners.import')}
                onPress={() => navigation.navigate('Imports', { type: 'partners' })}
              />
            </>
          ),
        }}
      />
    </Screen>
  );
}
