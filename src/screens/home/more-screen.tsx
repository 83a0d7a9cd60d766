import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { type IconName, ListRow, RowGroup, Section, SummaryCard } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useCan, useMe, useSite } from '@/hooks/use-session';
import { formatNumber, joinParts } from '@/lib/format';
import { useAppNavigation } from '@/navigation/hooks';
import type { Permission } from '@/services/generated';
import { useQueueStore } from '@/stores/queue';

const GROUPS = [
  {
    name: 'business',
    tone: 'blue',
    links: [
      { route: 'Finance', icon: 'cash-multiple', permission: 'invoice.read' },
      { route: 'Reports', icon: 'chart-bar', permission: 'report.read' },
      { route: 'Documents', icon: 'file-document' },
      { route: 'SyncQueue', icon: 'cloud-sync' },
    ],
  },
  {
    name: 'records',
    tone: 'green',
    links: [
      { route: 'Items', icon: 'archive', permission: 'item.read' },
      { route: 'Partners', icon: 'account-group', permission: 'partner.read' },
      { route: 'Locations', icon: 'map-marker', permission: 'stock.read' },
      { route: 'WorkCentres', icon: 'factory', permission: 'wo.read' },
      { route: 'LotSearch', icon: 'source-branch', permission: 'stock.read' },
      { route: 'Assets', icon: 'robot-industrial', permission: 'maintenance.read' },
      { route: 'Imports', icon: 'file-upload', permission: 'item.write' },
    ],
  },
  {
    name: 'administration',
    tone: 'violet',
    links: [
      { route: 'Users', icon: 'account-multiple', permission: 'user.manage' },
      { route: 'Roles', icon: 'shield-account', permission: 'user.manage' },
      { route: 'Workflows', icon: 'sitemap', permission: 'settings.manage' },
      { route: 'Integrations', icon: 'webhook', permission: 'integration.manage' },
      { route: 'AuditLog', icon: 'history', permission: 'audit.read' },
      { route: 'Settings', icon: 'cog', permission: 'settings.manage' },
    ],
  },
] as const satisfies {
  name: string;
  tone: Tone;
  links: { route: string; icon: IconName; permission?: Permission }[];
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
      <ScrollContent>
        <SummaryCard
          icon="account-cog"
          overline={t('home.profile')}
          title={me.name}
          subtitle={joinParts(me.role_name, site.name)}
          onPress={() => navigation.navigate('Profile')}
        />
        {GROUPS.map(({ name, tone, links }) => {
          const allowedLinks = compact(links.map((link) => (!('permission' in link) || can(link.permission)) && link));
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
