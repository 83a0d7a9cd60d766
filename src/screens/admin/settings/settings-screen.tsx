import { useTranslation } from 'react-i18next';

import { RecordDetail } from '@/components/record-detail';
import { Button, ListRow, RowGroup, Section, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe } from '@/hooks/use-session';
import { formatNumber, formatPercent, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { formatTimezone } from '@/screens/auth/timezones';
import { useCompany } from '@/services/settings';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sites } = useMe();
  return (
    <RecordDetail title={t('admin.settings.title')} query={useCompany()}>
      {(company) => (
        <>
          <SummaryCard
            icon={RECORD_ICONS.company}
            overline={t('admin.settings.company')}
            title={company.name}
            subtitle={joinParts(
              company.currency,
              t('admin.settings.taxSummary', { rate: formatPercent(company.tax_rate_pct, 6) }),
            )}
          />
          <RowGroup>
            <ListRow
              icon="card-account-details"
              tone="blue"
              title={t('admin.settings.details')}
              subtitle={t('admin.settings.detailsHint')}
              onPress={() => navigation.navigate('CompanyEditor')}
            />
            <ListRow
              icon={RECORD_ICONS.department}
              tone="violet"
              title={t('admin.settings.departments')}
              subtitle={t('admin.settings.departmentsHint')}
              onPress={() => navigation.navigate('Departments')}
            />
            <ListRow
              icon="delete-variant"
              tone="amber"
              title={t('admin.settings.scrapReasons')}
              subtitle={company.scrap_reasons.join(', ')}
              onPress={() => navigation.navigate('ScrapReasons')}
            />
            <ListRow
              icon="pound"
              tone="cyan"
              title={t('admin.settings.numbers')}
              subtitle={t('admin.settings.numbersHint')}
              onPress={() => navigation.navigate('DocumentNumbers')}
            />
          </RowGroup>
          <Section title={t('admin.settings.sites')} aside={formatNumber(sites.length)}>
            <RowGroup>
              {sites.map(({ id, name, timezone }) => (
                <ListRow
                  key={id}
                  icon={RECORD_ICONS.site}
                  tone="green"
                  title={name}
                  subtitle={formatTimezone(timezone)}
                  onPress={() => navigation.navigate('SiteEditor', { id })}
                />
              ))}
            </RowGroup>
            <Button
              variant="outlined"
              icon="plus"
              label={t('admin.settings.addSite')}
              onPress={() => navigation.navigate('SiteEditor')}
            />
          </Section>
        </>
      )}
    </RecordDetail>
  );
}
