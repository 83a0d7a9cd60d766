import { useTranslation } from 'react-i18next';

import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useSearch } from '@/hooks/use-search';
import { formatDate, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useCreditNotes } from '@/services/finance';

import { AmountCard } from './amount-card';

export function CreditNotesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const search = useSearch();
  const query = useCreditNotes(search.query);
  return (
    <Screen title={t('finance.creditNotes.title')}>
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('finance.creditNotes.searchPlaceholder')}
        renderRow={(note) => (
          <AmountCard
            customerName={note.customer_name}
            amount={note.amount}
            subtitle={joinParts(note.number, formatDate(note.issue_date), note.reason)}
            onPress={() => navigation.push('CreditNote', { id: note.id })}
          />
        )}
        empty={{
          icon: RECORD_ICONS.credit_note,
          message: t('finance.creditNotes.emptyMessage'),
          actions: (
            <Button label={t('finance.creditNotes.openInvoices')} onPress={() => navigation.navigate('Finance')} />
          ),
        }}
      />
    </Screen>
  );
}
