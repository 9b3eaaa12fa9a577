import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/primitives/Button';
import { RouteSheet } from '@/components/primitives/RouteSheet';
import { RowGroup } from '@/components/primitives/RowGroup';
import { ValueRow } from '@/components/primitives/Rows';
import { Text } from '@/components/primitives/Text';
import { addPendingLink } from '@/stores/pendingLinksStore';

/** Replaces Add Feed while no account can hold a feed, and stores `linkUrl` until one can. */
export function NoAccountSheet({ linkUrl }: { linkUrl: string }): ReactNode {
  const { t } = useTranslation(['subscribe', 'accounts']);

  useEffect(() => {
    if (linkUrl) addPendingLink(linkUrl);
  }, [linkUrl]);

  return (
    <RouteSheet
      title={t('pending.title')}
      footer={<Button autoFocus label={t('accounts:add')} onPress={() => router.replace('/account/add')} />}
    >
      <Text color="muted">{t('pending.message')}</Text>
      {linkUrl ? (
        <RowGroup>
          <ValueRow icon="link" label={linkUrl} hint={t('pending.kept')} />
        </RowGroup>
      ) : null}
    </RouteSheet>
  );
}
