import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/primitives/Button';
import { Text } from '@/components/primitives/Text';
import { Skeleton, SkeletonBlock } from '@/components/skeletons/Skeleton';
import type { AccountBranch } from '@/domain/sourceTree';
import { useGate } from '@/hooks/useGate';
import { useRuntime } from '@/hooks/useRuntime';
import { usePullingAccountIds } from '@/hooks/usePullingAccountIds';
import { setSourcesMode } from '@/stores/sourcesLayoutStore';
import { SPACE } from '@/theme';

function Guidance({
  title,
  message,
  children,
}: {
  title: string;
  message?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.placeholder}>
      <View accessible style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        {message ? <Text color="muted">{message}</Text> : null}
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

function NoFeedsGuidance(): ReactNode {
  const { t } = useTranslation(['sources', 'common']);
  const gate = useGate('addFeed');
  return (
    <Guidance title={t('noFeeds.title')} message={t('noFeeds.message')}>
      <Button size="small" label={t('noFeeds.import')} onPress={() => router.navigate('/opml')} />
      <Button
        size="small"
        variant="secondary"
        icon={gate.canEdit ? undefined : 'lock-closed'}
        title={t('noFeeds.add')}
        label={gate.canEdit ? t('noFeeds.add') : `${t('noFeeds.add')}, ${t('common:premium')}`}
        onPress={() => gate.requireEdit(() => router.navigate('/subscribe'))}
      />
    </Guidance>
  );
}

/** Says why an expanded account shows no feeds, and what to do next. */
export function AccountPlaceholder({
  branch: { account, subtreeFeeds },
}: {
  branch: AccountBranch;
}): ReactNode {
  const { t } = useTranslation('sources');
  const { engine } = useRuntime();
  const isPulling = usePullingAccountIds().includes(account.id);

  if (subtreeFeeds.length > 0) {
    return (
      <Guidance title={t('allRead.title')}>
        <Button
          size="small"
          variant="secondary"
          label={t('allRead.action')}
          onPress={() => setSourcesMode('all')}
        />
      </Guidance>
    );
  }
  if (account.service === 'local' || account.lastSyncAt !== null) return <NoFeedsGuidance />;
  if (isPulling) {
    return (
      <Skeleton label={t('firstSync')} style={[styles.placeholder, styles.skeleton]}>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="40%" />
      </Skeleton>
    );
  }
  return (
    <Guidance title={t('notSynced.title')} message={t('notSynced.message')}>
      <Button
        size="small"
        label={t('actions.sync')}
        onPress={() => void engine.syncAccount(account.id, 'manual')}
      />
    </Guidance>
  );
}

const styles = StyleSheet.create({
  placeholder: { gap: SPACE.md, padding: SPACE.md },
  texts: { gap: SPACE.xxs },
  skeleton: { gap: SPACE.xl, padding: SPACE.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
