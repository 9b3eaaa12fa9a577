import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDefaultApiUrl } from '@/services/apiUrl';
import { LIST_LAYOUTS, RETENTION_DAYS, updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { useSystemAccessibilityStore } from '@/stores/systemAccessibilityStore';
import { useTheme } from '@/theme';
import { Header } from '../primitives/Header';
import { RowGroup } from '../primitives/RowGroup';
import { ScrollScreen } from '../primitives/Screen';
import { PremiumCard } from './PremiumCard';
import { ChoiceRow, GatedRouteRow, RouteRow, SettingSwitch } from './SettingRows';

interface SettingsScreenProps {
  issueCount: number;
}

function AppearanceGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const { id: themeId, fontId, textSize } = useTheme();
  const layout = useSettingsStore((state) => state.layout);

  return (
    <RowGroup title={t('groups.appearance')}>
      <RouteRow
        href="/settings/theme"
        icon="color-palette"
        label={t('theme.title')}
        value={t(`theme.names.${themeId}`)}
      />
      <RouteRow
        href="/settings/text"
        icon="text"
        label={t('text.title')}
        value={t('text.summary', { font: t(`text.fonts.${fontId}`), size: textSize })}
      />
      <ChoiceRow
        icon="list"
        label={t('layout.title')}
        options={LIST_LAYOUTS.map((value) => ({
          value,
          label: t(`layout.${value}.label`),
          hint: t(`layout.${value}.hint`),
        }))}
        value={layout}
        onChange={(value) => updateSettings({ layout: value })}
      />
      <GatedRouteRow href="/settings/app-icon" feature="appIcons" icon="apps" label={t('rows.appIcon')} />
    </RowGroup>
  );
}

function SyncGroup({ issueCount }: SettingsScreenProps): ReactNode {
  const { t } = useTranslation('settings');
  const retentionDays = useSettingsStore((state) => state.retentionDays);
  const apiUrl = useSettingsStore((state) => state.apiUrl) ?? getDefaultApiUrl();

  return (
    <RowGroup title={t('groups.sync')}>
      <RouteRow
        href="/sync-issues"
        icon="sync"
        tone={issueCount > 0 ? 'danger' : 'accent'}
        label={t('rows.syncIssues')}
        badge={issueCount}
      />
      <RouteRow href="/debug/reset-pending" icon="refresh-circle" label={t('rows.resetPending')} />
      <RouteRow href="/opml" icon="swap-vertical" label={t('rows.opml')} />
      <ChoiceRow
        icon="archive"
        label={t('retention.title')}
        subtitle={t('retention.subtitle')}
        options={RETENTION_DAYS.map((value) => ({ value, label: t(`retention.${value ?? 'forever'}`) }))}
        value={retentionDays}
        onChange={(value) => updateSettings({ retentionDays: value })}
      />
      <RouteRow
        href="/settings/backend"
        icon="server"
        label={t('backend.title')}
        hint={apiUrl ?? t('backend.notSet')}
      />
    </RowGroup>
  );
}

export function SettingsScreen({ issueCount }: SettingsScreenProps): ReactNode {
  const { t } = useTranslation(['settings', 'keyboard']);
  const isReduceMotionForced = useSystemAccessibilityStore((state) => state.isReduceMotionEnabled);

  return (
    <ScrollScreen testID="settings-screen" header={<Header variant="tab" title={t('title')} />}>
      <PremiumCard />
      <AppearanceGroup />
      <SyncGroup issueCount={issueCount} />
      <RowGroup title={t('groups.reading')}>
        <SettingSwitch name="markOnScroll" icon="checkmark-done" />
        <SettingSwitch name="hideToolbars" icon="expand" />
        <RouteRow href="/must-read-feeds" icon="flash" label={t('rows.mustReadFeeds')} />
        <GatedRouteRow href="/blocked-sites" feature="hotLinks" icon="ban" label={t('rows.blockedSites')} />
        <RouteRow href="/history" icon="arrow-undo" label={t('rows.history')} />
      </RowGroup>
      <RowGroup title={t('groups.sharing')}>
        <GatedRouteRow href="/actions" feature="urlActions" icon="link" label={t('rows.actions')} />
        <RouteRow href="/settings/email" icon="mail" label={t('rows.email')} />
      </RowGroup>
      <RowGroup title={t('groups.expert')}>
        <SettingSwitch
          name="reduceMotion"
          icon="pause-circle"
          forcedReason={isReduceMotionForced ? t('reduceMotionForced') : undefined}
        />
        <SettingSwitch name="disableSwipe" icon="swap-horizontal" />
        <SettingSwitch name="disableHyphens" icon="remove" />
        <SettingSwitch name="disablePullRefresh" icon="arrow-down" />
      </RowGroup>
      <RowGroup title={t('groups.help')}>
        <RouteRow href="/settings/keyboard" icon="keypad" label={t('keyboard:title')} />
        <RouteRow href="/settings/about" icon="information-circle" label={t('about.title')} />
      </RowGroup>
    </ScrollScreen>
  );
}
