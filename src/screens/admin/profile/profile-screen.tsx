import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollContent } from '@/components/screen';
import { Button, FactRow, ListRow, RowGroup, Section, SegmentedControl, SummaryCard } from '@/components/ui';
import { RECORD_ICONS } from '@/constants/icons';
import { useMe, useSite } from '@/hooks/use-session';
import { getHost } from '@/lib/urls';
import { SiteSheet } from '@/screens/home/site-sheet';
import { signOut } from '@/services/session';
import { askConfirmation } from '@/stores/overlays';
import { useSettingsStore } from '@/stores/settings';

import { NameSheet, PasswordSheet } from './profile-sheets';

const THEME_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' } as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const site = useSite();
  const { serverUrl, themePreference } = useSettingsStore();
  const [openSheet, setOpenSheet] = useState<'name' | 'password' | 'site'>();
  const closeSheet = () => setOpenSheet(undefined);

  const confirmSignOut = async () => {
    const isConfirmed = await askConfirmation({
      title: t('admin.profile.signOutTitle'),
      message: t('admin.profile.signOutMessage'),
      confirmLabel: t('auth.signOut'),
    });
    if (isConfirmed) await signOut();
  };

  return (
    <Screen title={t('admin.profile.title')}>
      <ScrollContent>
        <SummaryCard icon="account" overline={me.role_name ?? me.company.name} title={me.name} subtitle={me.email} />
        <RowGroup>
          <ListRow
            icon={RECORD_ICONS.site}
            tone="green"
            title={t('admin.profile.site')}
            subtitle={site.name}
            onPress={me.sites.length > 1 ? () => setOpenSheet('site') : undefined}
          />
          <ListRow
            icon="account-edit"
            tone="blue"
            title={t('admin.profile.changeName')}
            onPress={() => setOpenSheet('name')}
          />
          <ListRow
            icon="lock"
            tone="violet"
            title={t(me.is_passwordless ? 'admin.profile.choosePassword' : 'admin.profile.changePassword')}
            onPress={() => setOpenSheet('password')}
          />
        </RowGroup>
        <Section title={t('admin.profile.theme')}>
          <SegmentedControl
            options={THEMES.map((value) => ({
              value,
              label: t(`admin.profile.themes.${value}`),
              icon: THEME_ICONS[value],
            }))}
            value={themePreference}
            onChange={(value) => useSettingsStore.setState({ themePreference: value })}
          />
        </Section>
        <Section title={t('admin.profile.about')}>
          <RowGroup>
            <FactRow label={t('admin.settings.company')} value={me.company.name} />
            <FactRow label={t('admin.profile.server')} value={getHost(serverUrl)} />
            {Constants.expoConfig?.version ? (
              <FactRow label={t('admin.profile.version')} value={Constants.expoConfig.version} />
            ) : null}
          </RowGroup>
        </Section>
        <Button
          variant="outlinedDanger"
          icon="logout"
          label={t('auth.signOut')}
          onPress={() => void confirmSignOut()}
        />
      </ScrollContent>
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
      {openSheet === 'site' && <SiteSheet onClose={closeSheet} />}
    </Screen>
  );
}
