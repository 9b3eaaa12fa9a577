import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SOURCE_FEATURES } from '@/domain/listView';
import { getFeatureAccess } from '@/domain/premium';
import { useSourceDetails } from '@/hooks/useSourceDetails';
import type { ListTarget } from '@/services/listRoutes';
import { useEntitlementStore } from '@/stores/entitlementStore';
import { LockedScreen } from '../premium/LockedScreen';
import { EmptyState } from '../primitives/EmptyState';
import { Header } from '../primitives/Header';
import { Screen, ScrollScreen } from '../primitives/Screen';
import { ArticleList } from './ArticleList';

export function MissingListScreen(): ReactNode {
  const { t } = useTranslation('list');
  return (
    <ScrollScreen testID="missing-list-screen" header={<Header title={t('missing.header')} />}>
      <EmptyState
        icon="help-circle-outline"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('missing.action'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}

export function ListScreen({ target }: { target: ListTarget }): ReactNode {
  const feature = SOURCE_FEATURES[target.source.kind];
  const premiumStatus = useEntitlementStore((state) => state.status);
  const { isMissing } = useSourceDetails(target.source);

  if (feature && !getFeatureAccess(feature, premiumStatus).canView) return <LockedScreen feature={feature} />;
  if (isMissing) return <MissingListScreen />;
  return (
    <Screen testID="list-screen">
      <ArticleList key={JSON.stringify(target)} variant="screen" {...target} />
    </Screen>
  );
}
