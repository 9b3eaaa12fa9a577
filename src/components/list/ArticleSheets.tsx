import type { ReactNode } from 'react';
import type { ArticleActions } from '@/hooks/list/useArticleActions';
import { getHeadline } from '@/locales/articleText';
import { MenuSheet } from '../primitives/MenuSheet';
import { ShareSheet } from '../share/ShareSheet';
import { describeActions } from './actionDescriptions';
import { PreviewSheet } from './PreviewSheet';

/** The sheets that every row of a list shares. */
export function ArticleSheets({
  sheet,
  closeSheet,
  runAction,
  isReadLater,
}: ArticleActions & { isReadLater: boolean }): ReactNode {
  if (!sheet) return null;
  const { kind, article } = sheet;
  return (
    <>
      <MenuSheet
        visible={kind === 'openMenu'}
        onClose={closeSheet}
        title={article.feedTitle}
        subtitle={getHeadline(article)}
        testID="article-menu"
        actions={describeActions('menu', article, isReadLater).map(({ name, label, icon, tone }) => ({
          label,
          icon,
          tone,
          onPress: () => runAction(name, article),
        }))}
      />
      <PreviewSheet
        visible={kind === 'preview'}
        onClose={closeSheet}
        article={article}
        isReadLater={isReadLater}
        onAction={runAction}
      />
      <ShareSheet visible={kind === 'share'} onClose={closeSheet} article={article} />
    </>
  );
}
