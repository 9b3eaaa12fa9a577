import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';
import { ListScreen, MissingListScreen } from '@/components/list/ListScreen';
import { parseListParams } from '@/services/listRoutes';

export default function ListRoute(): ReactNode {
  // `useLocalSearchParams` decodes twice, which would change a search for "%20".
  const target = parseListParams(useRoute().params ?? {});
  return target ? <ListScreen target={target} /> : <MissingListScreen />;
}
