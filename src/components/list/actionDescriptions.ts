import { getReadToggle, getStarToggle, type ArticleAction } from '@/domain/articleActions';
import type { ArticleSummary } from '@/domain/articles';
import { i18n } from '@/locales';
import { getWordingContext } from '@/locales/articleText';
import type { Tone } from '@/theme';
import type { IconName } from '../primitives/Icon';

interface ActionAppearance {
  label: string;
  /** For a small button, where it is shorter than `label`. */
  title?: string;
  icon: IconName;
  tone?: Tone;
}

interface ActionDescription extends ActionAppearance {
  name: ArticleAction;
}

/** The actions that each surface offers, in order. */
const ACTIONS_BY_SURFACE = {
  swipe: ['toggleRead', 'toggleStar', 'markAbove', 'markBelow'],
  preview: ['toggleRead', 'toggleStar', 'share', 'openMenu'],
  menu: [
    'toggleRead',
    'toggleStar',
    'markAbove',
    'markBelow',
    'toggleMustRead',
    'preview',
    'share',
    'openInBrowser',
  ],
} satisfies Record<string, ArticleAction[]>;

const FIXED_ICONS = {
  open: 'reader-outline',
  preview: 'eye-outline',
  share: 'share-outline',
  openInBrowser: 'compass-outline',
} satisfies Partial<Record<ArticleAction, IconName>>;

function getAppearance(
  action: ArticleAction,
  article: ArticleSummary,
  isReadLater: boolean,
): ActionAppearance {
  const wording = getWordingContext(isReadLater);
  switch (action) {
    case 'toggleRead':
      return {
        label: i18n.t(`list:action.${getReadToggle(article)}`, wording),
        title: i18n.t(`list:shortAction.${getReadToggle(article)}`, wording),
        icon: article.isRead
          ? 'ellipse-outline'
          : isReadLater
            ? 'archive-outline'
            : 'checkmark-circle-outline',
      };
    case 'toggleStar':
      return {
        label: i18n.t(`list:action.${getStarToggle(article)}`),
        icon: article.isStarred ? 'star' : 'star-outline',
        tone: 'warning',
      };
    case 'markAbove':
    case 'markBelow':
      return {
        label: i18n.t(`list:action.${action}`, wording),
        title: i18n.t(`list:shortAction.${action}`),
        icon: action === 'markAbove' ? 'arrow-up' : 'arrow-down',
        tone: 'success',
      };
    case 'toggleMustRead':
      return article.isMustRead
        ? { label: i18n.t('list:action.removeMustRead'), icon: 'flash-off-outline' }
        : { label: i18n.t('list:action.addMustRead'), icon: 'flash-outline' };
    case 'openMenu':
      return {
        label: i18n.t('list:action.openMenu'),
        title: i18n.t('list:shortAction.openMenu'),
        icon: 'ellipsis-horizontal',
        tone: 'neutral',
      };
    default:
      return { label: i18n.t(`list:action.${action}`), icon: FIXED_ICONS[action], tone: 'neutral' };
  }
}

export function describeActions(
  surface: keyof typeof ACTIONS_BY_SURFACE,
  article: ArticleSummary,
  isReadLater: boolean,
): ActionDescription[] {
  return ACTIONS_BY_SURFACE[surface]
    .filter(
      (name) => !(name === 'toggleMustRead' && isReadLater) && !(name === 'openInBrowser' && !article.url),
    )
    .map((name) => ({ name, ...getAppearance(name, article, isReadLater) }));
}
