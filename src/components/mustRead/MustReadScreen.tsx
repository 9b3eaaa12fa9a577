import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleList } from '@/components/list/ArticleList';
import { Chip } from '@/components/primitives/Chip';
import { Header } from '@/components/primitives/Header';
import { Screen } from '@/components/primitives/Screen';
import { listProblems } from '@/domain/mustReadStatus';
import type { Source } from '@/domain/scope';
import { useMustReadCount, useMustReadStatus } from '@/hooks/useMustRead';
import { MustReadEmptyState } from './MustReadEmptyState';
import { MustReadIntro } from './MustReadIntro';
import { MustReadNotice } from './MustReadNotice';

const SOURCE: Source = { kind: 'mustRead' };

export function MustReadScreen(): ReactNode {
  const { t } = useTranslation('mustRead');
  const status = useMustReadStatus();
  const unreadCount = useMustReadCount() ?? 0;
  const hasFeeds = status !== undefined && status.feedCount > 0;
  const problems = hasFeeds && unreadCount > 0 ? listProblems(status) : [];

  return (
    <Screen
      testID="must-read-screen"
      header={
        <Header
          variant="tab"
          title={t('title')}
          subtitle={hasFeeds ? t('subtitle', { unreadCount, count: status.feedCount }) : undefined}
        >
          {hasFeeds && (
            <Chip
              icon="flash-outline"
              label={t('chooseFeeds')}
              onPress={() => router.navigate('/must-read-feeds')}
            />
          )}
        </Header>
      }
    >
      {status?.feedCount === 0 && <MustReadIntro />}
      {hasFeeds && (
        <ArticleList
          source={SOURCE}
          header={problems.length > 0 ? <MustReadNotice problems={problems} /> : undefined}
          emptyState={<MustReadEmptyState status={status} />}
        />
      )}
    </Screen>
  );
}
