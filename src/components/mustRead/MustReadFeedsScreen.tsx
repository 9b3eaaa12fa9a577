import { router } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Chip } from '@/components/primitives/Chip';
import { EmptyState } from '@/components/primitives/EmptyState';
import { Header } from '@/components/primitives/Header';
import { Screen } from '@/components/primitives/Screen';
import { SearchField } from '@/components/primitives/SearchField';
import {
  listMembershipEntries,
  mergeTargets,
  searchMembershipEntries,
  type MembershipEntry,
} from '@/domain/mustReadMembership';
import { useAccountBranches } from '@/hooks/useAccountBranches';
import { useCommands } from '@/hooks/useCommands';
import { useChangeMembership } from '@/hooks/useSetMustRead';
import { i18n } from '@/locales';
import { joinPhrases } from '@/locales/describeCaveats';
import { SPACE } from '@/theme';
import { MembershipList } from './MembershipList';

/** Returns a name, or a phrase such as "3 feeds and 1 folder". */
function nameEntries(entries: readonly MembershipEntry[]): string {
  if (entries.length === 1) return joinPhrases(entries.map(({ name }) => name));
  const phrases = (['feed', 'folder'] as const).flatMap((kind) => {
    const count = entries.filter((entry) => entry.kind === kind).length;
    return count > 0 ? i18n.t(`mustRead:${kind}Count`, { count }) : [];
  });
  return joinPhrases(phrases);
}

function NoEntries({ hasFeeds }: { hasFeeds: boolean }): ReactNode {
  const { t } = useTranslation('mustRead');
  if (hasFeeds)
    return (
      <EmptyState icon="search" title={t('manage.noMatches.title')} message={t('manage.noMatches.message')} />
    );
  return (
    <EmptyState
      icon="flash"
      title={t('manage.noFeeds.title')}
      message={t('manage.noFeeds.message')}
      action={{ label: t('manage.openSources'), onPress: () => router.dismissTo('/') }}
    />
  );
}

export function MustReadFeedsScreen(): ReactNode {
  const { t } = useTranslation('mustRead');
  const branches = useAccountBranches();
  const changeMembership = useChangeMembership();
  const searchRef = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [showsMembersOnly, setShowsMembersOnly] = useState(false);
  // Kept across searches, so that one change can cover the results of several.
  const [checkedKeys, setCheckedKeys] = useState<ReadonlySet<string>>(new Set());

  const entries = useMemo(() => listMembershipEntries(branches ?? []), [branches]);
  const visibleEntries = useMemo(
    () => searchMembershipEntries(entries, query).filter((entry) => entry.isMustRead || !showsMembersOnly),
    [entries, query, showsMembersOnly],
  );
  const checkedEntries = entries.filter(({ key }) => checkedKeys.has(key));
  const additions = checkedEntries.filter((entry) => !entry.isMustRead);
  const removals = checkedEntries.filter((entry) => entry.isMustRead);
  const feedEntries = entries.filter(({ kind }) => kind === 'feed');
  const memberCount = feedEntries.filter((entry) => entry.isMustRead).length;
  const canCheckMore = checkedEntries.length === 0 || visibleEntries.some(({ key }) => !checkedKeys.has(key));

  function toggleChecked({ key }: MembershipEntry): void {
    const keys = new Set(checkedKeys);
    if (!keys.delete(key)) keys.add(key);
    setCheckedKeys(keys);
  }

  function toggleAllChecked(): void {
    setCheckedKeys(new Set(canCheckMore ? [...checkedKeys, ...visibleEntries.map(({ key }) => key)] : []));
  }

  function applyMembership(changedEntries: readonly MembershipEntry[], isMustRead: boolean): void {
    changeMembership({
      targets: mergeTargets(changedEntries),
      name: nameEntries(changedEntries),
      isMustRead,
    });
    setCheckedKeys(new Set());
  }

  /** A checked entry takes the other checked ones with it. */
  function toggleMembership(entry: MembershipEntry): void {
    const checkedPeers = entry.isMustRead ? removals : additions;
    applyMembership(checkedKeys.has(entry.key) ? checkedPeers : [entry], !entry.isMustRead);
  }

  useCommands({
    search: () => searchRef.current?.focus(),
    cycleFilter: () => setShowsMembersOnly(!showsMembersOnly),
  });

  return (
    <Screen
      testID="must-read-feeds-screen"
      header={
        <Header
          title={t('manage.title')}
          subtitle={t('manage.memberCount', { memberCount, count: feedEntries.length })}
        />
      }
      footer={
        checkedEntries.length > 0 && (
          <View style={styles.buttons}>
            {removals.length > 0 && (
              <Button
                variant="secondary"
                icon="flash-off"
                label={t('manage.removeSelected', { count: removals.length })}
                onPress={() => applyMembership(removals, false)}
                style={styles.button}
              />
            )}
            {additions.length > 0 && (
              <Button
                icon="flash"
                label={t('manage.addSelected', { count: additions.length })}
                onPress={() => applyMembership(additions, true)}
                style={styles.button}
              />
            )}
          </View>
        )
      }
    >
      <View style={styles.controls}>
        <SearchField ref={searchRef} label={t('manage.search')} value={query} onChangeText={setQuery} />
        <View style={styles.filters}>
          <Chip
            icon="flash"
            label={t('manage.members')}
            selected={showsMembersOnly}
            onPress={() => setShowsMembersOnly(!showsMembersOnly)}
          />
          <Button
            variant="plain"
            size="small"
            label={t(canCheckMore ? 'manage.selectAll' : 'manage.deselectAll')}
            disabled={canCheckMore && visibleEntries.length === 0}
            onPress={toggleAllChecked}
          />
        </View>
      </View>
      {branches && visibleEntries.length === 0 ? (
        <NoEntries hasFeeds={entries.length > 0} />
      ) : (
        <MembershipList
          entries={visibleEntries}
          checkedKeys={checkedKeys}
          filterKey={`${showsMembersOnly}:${query}`}
          onToggleChecked={toggleChecked}
          onToggleMembership={toggleMembership}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.xs, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  filters: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
