import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ArticleAction } from '@/domain/articleActions';
import type { ArticleSummary } from '@/domain/articles';
import type { RunArticleAction } from '@/hooks/list/useArticleActions';
import { usePreviewText } from '@/hooks/list/usePreviewText';
import { useCurrentMinute } from '@/hooks/useCurrentTime';
import { getHeadline } from '@/locales/articleText';
import { formatAge } from '@/locales/format';
import { RADIUS, SPACE } from '@/theme';
import { Button } from '../primitives/Button';
import { Sheet, useCloseThenRun } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { ActionTile } from '../swipe/ActionTile';
import { describeActions } from './actionDescriptions';
import { Thumbnail } from './Thumbnail';

interface PreviewSheetProps {
  article: ArticleSummary;
  isReadLater: boolean;
  visible: boolean;
  onClose(): void;
  onAction: RunArticleAction;
}

/** Shows the start of an article without marking it read. */
export function PreviewSheet({
  article,
  isReadLater,
  visible,
  onClose,
  onAction,
}: PreviewSheetProps): ReactNode {
  const { t } = useTranslation('list');
  const now = useCurrentMinute();
  const previewText = usePreviewText(article.id) ?? article.excerpt;
  const closeThenRun = useCloseThenRun(onClose);
  const bindAction = (action: ArticleAction) => (): void => closeThenRun(() => onAction(action, article));

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={getHeadline(article)}
      testID="article-preview"
      commands={{
        preview: onClose,
        open: bindAction('open'),
        toggleRead: bindAction('toggleRead'),
        toggleStar: bindAction('toggleStar'),
      }}
      footer={
        <>
          <View style={styles.actions}>
            {describeActions('preview', article, isReadLater).map(({ name, ...action }) => (
              <ActionTile key={name} {...action} onPress={bindAction(name)} style={styles.action} />
            ))}
          </View>
          <Button autoFocus label={t('action.open')} onPress={bindAction('open')} />
        </>
      }
    >
      <View style={styles.byline}>
        {article.imageUrl !== null && <Thumbnail imageUrl={article.imageUrl} size={56} />}
        <View accessible style={styles.bylineTexts}>
          <Text variant="rowTitle" numberOfLines={1}>
            {article.feedTitle}
          </Text>
          <Text color="muted" numberOfLines={1}>
            {[formatAge(article.publishedAt, 'long', now), article.author].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {previewText !== '' && (
        <Text isReading numberOfLines={9}>
          {previewText}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  bylineTexts: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACE.sm },
  action: { flex: 1, minHeight: 60, borderRadius: RADIUS.card },
});
