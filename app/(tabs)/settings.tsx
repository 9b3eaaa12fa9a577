import type { ReactNode } from 'react';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useSyncIssueCount } from '@/hooks/useQueue';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen issueCount={useSyncIssueCount()} />;
}
