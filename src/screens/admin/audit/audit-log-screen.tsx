import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ColleaguePicker } from '@/components/colleague-picker';
import { FormDateField, FormReferenceField } from '@/components/form';
import { Screen } from '@/components/screen';
import { Card, IconButton, Row } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useSite } from '@/hooks/use-session';
import type { Reference } from '@/lib/schemas';
import { useAuditEntries } from '@/services/audit';

import { EntryList } from './entry-list';

interface AuditFilter {
  user: Reference | null;
  from_date: string;
  to_date: string;
}

const NO_FILTER: AuditFilter = { user: null, from_date: '', to_date: '' };

export function AuditLogScreen() {
  const { t } = useTranslation();
  const site = useSite();
  const search = useSearch();
  const [showsFilters, setShowsFilters] = useState(false);
  const { control, reset } = useForm({ defaultValues: NO_FILTER });
  const [user, fromDate, toDate] = useWatch({ control, name: ['user', 'from_date', 'to_date'] });
  const query = useAuditEntries({
    site_id: site.id,
    q: search.query,
    user_id: user?.id,
    from_date: fromDate || undefined,
    to_date: toDate || undefined,
  });
  const toggleFilters = () => {
    reset();
    setShowsFilters(!showsFilters);
  };

  return (
    <Screen title={t('admin.audit.title')}>
      <EntryList
        query={query}
        search={search}
        searchPlaceholder={t('admin.audit.searchPlaceholder')}
        searchAccessory={
          <IconButton
            isTonal
            icon={showsFilters ? 'filter-remove' : 'filter-variant'}
            label={t(showsFilters ? 'admin.audit.clearFilters' : 'admin.audit.filters')}
            onPress={toggleFilters}
          />
        }
        isFiltered={showsFilters}
        header={
          showsFilters && (
            <Card>
              <FormReferenceField
                isOptional
                control={control}
                name="user"
                label={t('admin.audit.user')}
                placeholder={t('admin.audit.anyone')}
                renderPicker={(controls) => <ColleaguePicker includesDeactivated {...controls} />}
              />
              <Row align="flex-start">
                <FormDateField
                  isOptional
                  flex={1}
                  control={control}
                  name="from_date"
                  label={t('admin.audit.from')}
                  placeholder={t('admin.audit.anyDay')}
                />
                <FormDateField
                  isOptional
                  flex={1}
                  control={control}
                  name="to_date"
                  label={t('admin.audit.to')}
                  placeholder={t('admin.audit.anyDay')}
                />
              </Row>
            </Card>
          )
        }
        empty={{ icon: 'history', message: t('admin.audit.emptyMessage') }}
      />
    </Screen>
  );
}
