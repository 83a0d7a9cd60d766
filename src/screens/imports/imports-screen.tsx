import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { ListRow, RowGroup, SummaryCard } from '@/components/ui';
import { useCan } from '@/hooks/use-session';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { zImportType } from '@/services/generated/zod.gen';

import { ImportTypeScreen } from './import-type-screen';
import { IMPORT_TYPES } from './import-types';

export function ImportsScreen() {
  const type = zImportType.safeParse(useRouteParams<'Imports'>()?.type).data;
  return type ? <ImportTypeScreen key={type} type={type} /> : <TypeList />;
}

function TypeList() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const can = useCan();
  return (
    <Screen title={t('imports.title')}>
      <ScrollContent>
        <SummaryCard
          icon="table-arrow-left"
          overline={t('imports.overline')}
          title={t('imports.heading')}
          subtitle={t('imports.intro')}
        />
        <RowGroup>
          {zImportType.options
            .filter((type) => can(IMPORT_TYPES[type].read) || can(IMPORT_TYPES[type].write))
            .map((type) => (
              <ListRow
                key={type}
                icon={IMPORT_TYPES[type].icon}
                tone="blue"
                title={t(`imports.types.${type}`)}
                subtitle={t(`imports.summaries.${type}`)}
                onPress={() => navigation.push('Imports', { type })}
              />
            ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
