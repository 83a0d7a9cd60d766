import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { ErrorState, LoadingState, StateView } from '@/components/state-view';
import { ListRow, Row, RowGroup, SearchField } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useLinkToRecord } from '@/hooks/use-link-to-record';
import { useSearch } from '@/hooks/use-search';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { SearchResult } from '@/services/generated';
import { useSearchResults } from '@/services/reports';

export function SearchScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  return (
    <Screen title={t('common.search')}>
      <ScrollContent keyboardDismissMode="on-drag">
        <Row>
          <SearchField autoFocus search={search} placeholder={t('reports.searchPlaceholder')} />
        </Row>
        <SearchResults text={search.query} />
      </ScrollContent>
    </Screen>
  );
}

function SearchResults({ text }: { text: string | undefined }) {
  const { t } = useTranslation();
  const { data: page, error, refetch } = useSearchResults(text);
  if (text === undefined)
    return <StateView icon="magnify" title={t('reports.searchTitle')} message={t('reports.searchMessage')} />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (!page) return <LoadingState />;
  if (page.data.length === 0)
    return <StateView icon="magnify" title={t('states.noMatchesTitle')} message={t('reports.searchMessage')} />;
  return (
    <RowGroup>
      {page.data.map((result) => (
        <ResultRow key={result.record_id + (result.lot ?? '')} result={result} />
      ))}
    </RowGroup>
  );
}

function ResultRow({ result: { record_type: type, record_id: id, title, reference, lot } }: { result: SearchResult }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkTo = useLinkToRecord();
  if (lot !== undefined) {
    return (
      <ListRow
        icon="tag"
        tone="green"
        title={title}
        subtitle={t('reports.lot', { lot })}
        onPress={() => navigation.navigate('Lot', { itemId: id, lot })}
      />
    );
  }
  return (
    <ListRow
      icon={RECORD_ICONS[type]}
      tone="blue"
      title={title}
      subtitle={joinParts(t(`common.recordTypes.${type}`), reference)}
      onPress={linkTo(type, id)}
    />
  );
}
