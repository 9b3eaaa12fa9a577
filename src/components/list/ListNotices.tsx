import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '@/domain/tree';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { describeFailure } from '@/locales/describeError';
import { formatAge } from '@/locales/format';
import { SPACE } from '@/theme';
import { Notice } from '../primitives/Notice';

/** Renders only while `feed` is failing. */
export function FeedFailureNotice({ feed, onRetry }: { feed: Feed; onRetry(): void }): ReactNode {
  const { t } = useTranslation(['list', 'common']);
  const now = useCurrentMinute();
  if (!feed.lastFailure) return null;
  const cause = describeFailure(feed.lastFailure);
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        title={t('failure.title')}
        message={
          feed.lastSuccessAt === null
            ? t('failure.noSuccess', { cause })
            : t('failure.lastSuccess', { cause, age: formatAge(feed.lastSuccessAt, 'long', now) })
        }
        action={{ label: t('common:retry'), onPress: () => onRetry() }}
        testID="feed-failure-notice"
      />
    </View>
  );
}

export function IndexingNotice({ articleCount }: { articleCount: number }): ReactNode {
  const { t } = useTranslation('list');
  return (
    <View style={styles.notice}>
      <Notice
        icon="hourglass-outline"
        message={t('search.indexing', { count: articleCount })}
        testID="indexing-notice"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.md },
});
