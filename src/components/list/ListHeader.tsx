import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from '@/domain/scope';
import { Header } from '../primitives/Header';

interface ListHeaderProps {
  title: string;
  view: View;
  /** `undefined` while loading. */
  articleCount: number | undefined;
  isRefreshing: boolean;
  children: ReactNode;
}

export function ListHeader({
  title,
  view,
  articleCount,
  isRefreshing,
  children,
}: ListHeaderProps): ReactNode {
  const { t } = useTranslation('list');
  const countKey = view.query.trim() === '' ? view.filter : 'results';
  const parts = [
    articleCount === undefined ? t(`filter.${view.filter}`) : t(`count.${countKey}`, { count: articleCount }),
    view.order === 'oldest' && t('order.oldest'),
    isRefreshing && t('refreshing'),
  ];
  return (
    <Header title={title} subtitle={parts.filter(Boolean).join(' · ')}>
      {children}
    </Header>
  );
}
