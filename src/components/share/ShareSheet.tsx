import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ArticleSummary } from '@/domain/articles';
import {
  buildActionUrl,
  buildEmail,
  buildMailtoUrl,
  SHARE_ACTION_KINDS,
  type EmailContent,
  type ShareAction,
  type SharedLink,
} from '@/domain/shareTemplates';
import { openAppLink } from '@/services/share/appLinks';
import { useEmailStore } from '@/stores/emailStore';
import { ComposeSheet } from '../email/ComposeSheet';
import { Sheet, useCloseThenRun } from '../primitives/Sheet';
import { BuiltInTargets } from './BuiltInTargets';
import { CustomTargets } from './CustomTargets';

interface ShareSheetProps {
  article: ArticleSummary;
  visible: boolean;
  onClose(): void;
}

export function ShareSheet({ article, visible, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation('share');
  const closeThenRun = useCloseThenRun(onClose);
  const hasSmtpServer = useEmailStore((state) => state.server !== null);
  const [draft, setDraft] = useState<EmailContent | null>(null);
  const link = article.url === null ? null : { url: article.url, title: article.title };

  function runAction(action: ShareAction, sharedLink: SharedLink): void {
    if (action.kind === 'url') {
      closeThenRun(() => openAppLink(buildActionUrl(action.template, sharedLink), action.name));
    } else if (hasSmtpServer) {
      setDraft(buildEmail(action, sharedLink));
    } else {
      closeThenRun(() => openAppLink(buildMailtoUrl(buildEmail(action, sharedLink)), action.name));
    }
  }

  function closeDraft(): void {
    setDraft(null);
    onClose();
  }

  return (
    <>
      <Sheet
        visible={visible && draft === null}
        onClose={onClose}
        title={t('title')}
        subtitle={link ? article.title : t('noLink')}
        testID="share-sheet"
      >
        <BuiltInTargets article={article} link={link} closeThenRun={closeThenRun} />
        {link &&
          SHARE_ACTION_KINDS.map((kind) => (
            <CustomTargets
              key={kind}
              kind={kind}
              onRun={(action) => runAction(action, link)}
              closeThenRun={closeThenRun}
            />
          ))}
      </Sheet>
      {draft && <ComposeSheet draft={draft} onClose={closeDraft} />}
    </>
  );
}
