import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { type IconName, ListRow, RowGroup, Section, SummaryCard } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useCan, useMe, useSite } from '@/hooks/use-session';
import { formatNumber, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import { IMPORT_TYPES } from '@/screens/imports/import-types';
import type { Permission } from '@/services/generated';
import { useQueueStore } from '@/stores/queue';

const IMPORT_PERMISSIONS = Object.values(IMPORT_TYPES).map(({ write }) => write);

const GROUPS = [
  {
    name: 'business',
    tone: 'blue',
    links: [
      { route: 'Finance', icon: 'cash-multiple', permissions: ['invoice.read'] },
      { route: 'Reports', icon: 'chart-bar', permissions: ['report.read'] },
      { route: 'Documents', icon: 'file-document' },
      { route: 'SyncQueue', icon: 'cloud-sync' },
    ],
  },
  {
    name: 'records',
    tone: 'green',
    links: [
      { route: 'Items', icon: 'archive', permissions: ['item.read'] },
      { route: 'Partners', icon: 'account-group', permissions: ['partner.read'] },
      { route: 'Locations', icon: 'map-marker', permissions: ['stock.read'] },
      { route: 'WorkCentres', icon: 'factory', permissions: ['wo.read'] },
      { route: 'LotSearch', icon: 'source-branch', permissions: ['stock.read'] },
      { route: 'Assets', icon: 'robot-industrial', permissions: ['maintenance.read'] },
      { route: 'Imports', icon: 'file-upload', permissions: IMPORT_PERMISSIONS },
    ],
  },
  {
    name: 'administration',
    tone: 'violet',
    links: [
      { route: 'Users', icon: 'account-multiple', permissions: ['user.manage'] },
      { route: 'Roles', icon: 'shield-account', permissions: ['user.manage'] },
      { route: 'Workflows', icon: 'sitemap', permissions: ['settings.manage'] },
      { route: 'Integrations', icon: 'webhook', permissions: ['integration.manage'] },
      { route: 'AuditLog', icon: 'history', permissions: ['audit.read'] },
      { route: 'Settings', icon: 'cog', permissions: ['settings.manage'] },
    ],
  },
] as const satisfies {
  name: string;
  tone: Tone;
  /** A link with permissions shows for a role that has any of them. */
  links: { route: string; icon: IconName; permissions?: Permission[] }[];
}[];

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const me = useMe();
  const site = useSite();
  const can = useCan();
  const queuedCount = useQueueStore((state) => state.postings.length);

  return (
    <Screen isRoot title={t('home.tabs.More')}>
      <ScrollContent testID="more-links">
        <SummaryCard
          icon="account-cog"
          overline={t('home.profile')}
          title={me.name}
          subtitle={joinParts(me.role_name, site.name)}
          onPress={() => navigation.navigate('Profile')}
        />
        {GROUPS.map(({ name, tone, links }) => {
          const allowedLinks = compact(
            links.map((link) => (!('permissions' in link) || link.permissions.some(can)) && link),
          );
          if (allowedLinks.length === 0) return null;
          return (
            <Section key={name} title={t(`home.groups.${name}`)}>
              <RowGroup>
                {allowedLinks.map(({ route, icon }) => (
                  <ListRow
                    key={route}
                    icon={icon}
                    tone={tone}
                    title={t(`home.links.${route}`)}
                    value={route === 'SyncQueue' && queuedCount > 0 ? formatNumber(queuedCount) : undefined}
                    valueTone="amber"
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </RowGroup>
            </Section>
          );
        })}
      </ScrollContent>
    </Screen>
  );
}
