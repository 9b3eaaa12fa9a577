import type { ShareActionKind } from '@/domain/shareTemplates';
import type { IconName } from '../primitives/Icon';

export const ACTION_ICONS: Record<ShareActionKind, IconName> = { url: 'open-outline', email: 'mail-outline' };
