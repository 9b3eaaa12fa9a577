import { useTranslation } from 'react-i18next';
import { isReadLaterService } from '@/domain/accounts';
import type { ArticleSummary } from '@/domain/articles';
import { useAccounts } from '@/hooks/useAccounts';
import type { ArticleSequence } from '@/hooks/useArticleSequence';
import { useMarkArticles } from '@/hooks/useMarkArticles';
import { useSetMustRead } from '@/hooks/useSetMustRead';
import { announceMessage } from '@/services/announce';
import { playHaptic } from '@/services/haptics';
import { openContentLink } from '@/services/share/appLinks';
import type { ColorName } from '@/theme';
import type { IconName } from '../primitives/Icon';

export type ReaderSheet = 'share' | 'handOff';

interface ReaderAction {
  label: string;
  icon: IconName;
  color?: ColorName;
  disabled?: boolean;
  onPress(): void;
}

/** Keyed by the id of the keyboard command. */
export type ReaderActions = Record<
  | 'toggleRead'
  | 'toggleStar'
  | 'toggleMustRead'
  | 'share'
  | 'openInBrowser'
  | 'handOff'
  | 'previous'
  | 'next',
  ReaderAction
>;

const READ_ACTION_ICONS = {
  read: 'ellipse',
  unread: 'ellipse-outline',
  archive: 'archive-outline',
  unarchive: 'archive',
} as const;

export function useReaderActions(
  article: ArticleSummary,
  { hasPrevious, hasNext, moveBy }: ArticleSequence,
  openSheet: (sheet: ReaderSheet) => void,
): ReaderActions {
  const { t } = useTranslation(['reader', 'mustRead']);
  const markArticles = useMarkArticles();
  const setMustRead = useSetMustRead();
  const { isRead, isStarred, isMustRead, url } = article;
  const isReadLater = useAccounts()?.some(
    ({ id, service }) => id === article.accountId && isReadLaterService(service),
  );

  const readKind = isRead ? 'unread' : 'read';
  const archiveAction = isRead ? 'unarchive' : 'archive';
  const readAction = isReadLater ? archiveAction : readKind;
  const starKind = isStarred ? 'unstar' : 'star';

  function markArticle(kind: typeof readKind | typeof starKind, result: string): void {
    markArticles({ articleIds: [article.id], kind });
    playHaptic('selection');
    announceMessage(result);
  }

  return {
    toggleRead: {
      label: t(`toolbar.${readAction}`),
      icon: READ_ACTION_ICONS[readAction],
      color: readAction === 'read' || readAction === 'unarchive' ? 'accentText' : undefined,
      onPress: () => markArticle(readKind, t(`result.${readAction}`)),
    },
    toggleStar: {
      label: t(`toolbar.${starKind}`),
      icon: isStarred ? 'star' : 'star-outline',
      color: isStarred ? 'warning' : undefined,
      onPress: () => markArticle(starKind, t(`result.${starKind}`)),
    },
    toggleMustRead: {
      label: t(isMustRead ? 'mustRead:remove' : 'mustRead:add'),
      icon: isMustRead ? 'flash' : 'flash-outline',
      color: isMustRead ? 'accentText' : undefined,
      onPress: () =>
        setMustRead({ kind: 'feed', id: article.feedId, name: article.feedTitle, isMustRead: !isMustRead }),
    },
    share: { label: t('toolbar.share'), icon: 'share-outline', onPress: () => openSheet('share') },
    openInBrowser: {
      label: t('toolbar.openInBrowser'),
      icon: 'compass-outline',
      disabled: url === null,
      onPress: () => url !== null && openContentLink(url),
    },
    handOff: {
      label: t('toolbar.handOff'),
      icon: 'laptop-outline',
      disabled: url === null,
      onPress: () => url !== null && openSheet('handOff'),
    },
    previous: {
      label: t('toolbar.previous'),
      icon: 'chevron-up',
      disabled: !hasPrevious,
      onPress: () => moveBy(-1),
    },
    next: { label: t('toolbar.next'), icon: 'chevron-down', disabled: !hasNext, onPress: () => moveBy(1) },
  };
}
