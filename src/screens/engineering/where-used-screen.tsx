import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { useRouteParams } from '@/navigation/hooks';
import { useBoms } from '@/services/engineering';

import { BomListRow } from './bom-list-row';
import { ItemHeading } from './item-heading';

export function WhereUsedScreen() {
  const { t } = useTranslation();
  const { itemId } = useRouteParams<'WhereUsed'>();
  const search = useSearch();
  const query = useBoms({ component_id: itemId, status: 'current', q: search.query });
  return (
    <Screen title={t('engineering.bom.whereUsed')}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('engineering.bom.searchPlaceholder')}
        header={<ItemHeading itemId={itemId} icon="source-merge" />}
        renderRow={(bom) => (
          <RowGroup>
            <BomListRow bom={bom} />
          </RowGroup>
        )}
        empty={{
          icon: RECORD_ICONS.bom,
          title: t('engineering.bom.whereUsedEmptyTitle'),
          message: t('engineering.bom.whereUsedEmpty'),
        }}
      />
    </Screen>
  );
}
