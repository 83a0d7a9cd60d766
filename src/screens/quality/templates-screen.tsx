import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemPicker } from '@/components/item-picker';
import { RecordList } from '@/components/record-list';
import { Screen } from '@/components/screen';
import { Button, IconButton, ListRow, RowGroup } from '@/components/ui';
import { useSearch } from '@/hooks/use-search';
import { useCan } from '@/hooks/use-session';
import { joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useInspectionTemplates } from '@/services/quality';

export function TemplatesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canWrite = useCan()('quality.write');
  const search = useSearch();
  const query = useInspectionTemplates(search.query);
  const [isPicking, setIsPicking] = useState(false);
  const openTemplate = (itemId: string) => navigation.navigate('InspectionTemplate', { itemId });
  const openPicker = () => setIsPicking(true);

  return (
    <Screen
      title={t('quality.templates')}
      actions={canWrite && <IconButton icon="plus" label={t('quality.addTemplate')} onPress={openPicker} />}
    >
      <RecordList
        query={query}
        search={search}
        searchPlaceholder={t('items.searchPlaceholder')}
        getKey={(template) => template.item_id}
        renderRow={(template) => (
          <RowGroup>
            <ListRow
              icon="ruler"
              tone="cyan"
              title={template.item_name}
              subtitle={joinParts(template.sku, t('quality.checkCount', { count: template.checks.length }))}
              onPress={() => openTemplate(template.item_id)}
            />
          </RowGroup>
        )}
        empty={{
          message: t('quality.noTemplates'),
          actions: canWrite && <Button icon="plus" label={t('quality.addTemplate')} onPress={openPicker} />,
        }}
      />
      {isPicking && <ItemPicker onPick={([item]) => openTemplate(item.id)} onClose={() => setIsPicking(false)} />}
    </Screen>
  );
}
