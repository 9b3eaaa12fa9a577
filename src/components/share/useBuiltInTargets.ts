import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isReadLaterService } from '@/domain/accounts';
import type { ArticleSummary } from '@/domain/articles';
import type { SharedLink } from '@/domain/shareTemplates';
import { useAccounts } from '@/hooks/useAccounts';
import { useMarkArticles } from '@/hooks/useMarkArticles';
import { useRuntime } from '@/hooks/useRuntime';
import { useSaveToReadLater } from '@/hooks/useSaveToReadLater';
import { getAccountName } from '@/locales/accountName';
import { describeError } from '@/locales/describeError';
import { copyLink, openAppLink } from '@/services/share/appLinks';
import { copyImage } from '@/services/share/copyImage';
import { hasSystemShareSheet, openSystemShareSheet } from '@/services/share/systemShare';
import { showToast } from '@/stores/toastStore';
import type { IconName } from '../primitives/Icon';

interface ShareTarget {
  label: string;
  hint?: string;
  icon: IconName;
  onPress(): void;
}

function buildMessageUrl({ title, url }: SharedLink): string {
  // iOS reads the body after "&" and Android after "?"; a browser may be on either.
  const separator = Platform.select({ ios: '&', android: '?', default: '?&' });
  return `sms:${separator}body=${encodeURIComponent(`${title} ${url}`.trim())}`;
}

/** Returns the fixed share targets that this platform and `article` support. */
export function useBuiltInTargets(article: ArticleSummary, link: SharedLink | null): ShareTarget[] {
  const { t } = useTranslation('share');
  const { api } = useRuntime();
  const accounts = useAccounts() ?? [];
  const markArticles = useMarkArticles();
  const saveToReadLater = useSaveToReadLater();
  const { imageUrl, isStarred } = article;

  const starTarget: ShareTarget = {
    label: t(isStarred ? 'target.unstar' : 'target.star'),
    icon: isStarred ? 'star' : 'star-outline',
    onPress() {
      markArticles({ articleIds: [article.id], kind: isStarred ? 'unstar' : 'star' });
      showToast({ message: t(isStarred ? 'unstarred' : 'starred') });
    },
  };
  const imageTarget: ShareTarget | false = imageUrl !== null && {
    label: t('target.copyImage'),
    icon: 'image-outline',
    onPress: () =>
      copyImage(imageUrl, api).then(
        () => showToast({ message: t('imageCopied') }),
        (error) =>
          showToast({ message: t('imageNotCopied', { cause: describeError(error) }), tone: 'error' }),
      ),
  };
  if (link === null) return [imageTarget, starTarget].filter((target) => target !== false);

  const systemSheetTarget = { hint: t('viaSystemSheet'), onPress: () => openSystemShareSheet(link) };
  const readLaterTargets = accounts
    .filter(({ id, service }) => isReadLaterService(service) && id !== article.accountId)
    .map((account): ShareTarget => {
      const accountName = getAccountName(account, accounts);
      return {
        label: t('target.readLater', { name: accountName }),
        icon: 'bookmark-outline',
        onPress: () => saveToReadLater({ ...link, accountId: account.id, accountName }),
      };
    });

  const targets: (ShareTarget | false)[] = [
    { label: t('target.copyUrl'), icon: 'link-outline', onPress: () => copyLink(link.url) },
    imageTarget,
    {
      label: t('target.messages'),
      icon: 'chatbubble-outline',
      onPress: () => openAppLink(buildMessageUrl(link), t('target.messages')),
    },
    Platform.OS === 'ios' && {
      ...systemSheetTarget,
      label: t('target.readingList'),
      icon: 'glasses-outline',
    },
    Platform.OS !== 'web' && {
      ...systemSheetTarget,
      label: t('target.passwordManager'),
      icon: 'key-outline',
    },
    starTarget,
    ...readLaterTargets,
    hasSystemShareSheet() && { ...systemSheetTarget, label: t('target.system'), icon: 'ellipsis-horizontal' },
  ];
  return targets.filter((target) => target !== false);
}
