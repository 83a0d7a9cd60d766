import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { ListRow, RowGroup } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { getSiteDate } from '@/lib/dates';
import { formatDate, joinParts } from '@/lib/format';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useBoms } from '@/services/engineering';
import type { BomRow } from '@/services/generated';

import { BOM_STATUS_TONES, BomStatusPill } from './bom-list-row';
import { ItemHeading } from './item-heading';

export function BomRevisionsScreen() {
  const { t } = useTranslation();
  const { itemId } = useRouteParams<'BomRevisions'>();
  return (
    <Screen title={t('engineering.bom.history')}>
      <RecordList
        query={useBoms({ item_id: itemId })}
        header={<ItemHeading itemId={itemId} icon="history" />}
        renderRow={(bom) => <RevisionCard bom={bom} />}
        empty={{ icon: RECORD_ICONS.bom, message: t('engineering.bom.emptyMessage') }}
      />
    </Screen>
  );
}

function RevisionCard({ bom }: { bom: BomRow }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        icon={RECORD_ICONS.bom}
        tone={BOM_STATUS_TONES[bom.status]}
        title={t('engineering.differences.revision', { revision: bom.revision })}
        subtitle={joinParts(
          formatDate(getSiteDate(bom.released_at ?? bom.created_at)),
          t('engineering.bom.componentCount', { count: bom.line_count }),
        )}
        trailing={<BomStatusPill status={bom.status} />}
        hasChevron
        onPress={() => navigation.push('Bom', { id: bom.id })}
      />
      {bom.revision > 1 && (
        <ListRow
          icon="compare-horizontal"
          title={t('engineering.differences.open', { revision: bom.revision })}
          onPress={() => navigation.push('BomDifferences', { id: bom.id })}
        />
      )}
    </RowGroup>
  );
}
