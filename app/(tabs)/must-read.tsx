import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/primitives/Header';
import { Screen } from '@/components/primitives/Screen';

export default function MustReadRoute(): ReactNode {
  const { t } = useTranslation('navigation');
  return (
    <Screen>
      <Header variant="tab" title={t('tabs.must-read')} />
    </Screen>
  );
}
