import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PremiumScreen } from '@/components/premium/PremiumScreen';
import { PREMIUM_FEATURES } from '@/domain/premium';

export default function PremiumRoute(): ReactNode {
  const params = useLocalSearchParams();
  return <PremiumScreen requestedFeature={PREMIUM_FEATURES.find((feature) => feature === params.feature)} />;
}
