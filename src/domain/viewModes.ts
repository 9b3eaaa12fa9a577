import type { FeatureAccess } from './premium';
import type { ViewMode } from './tree';

export const VIEW_MODES = ['article', 'web', 'text'] as const satisfies readonly ViewMode[];

interface ViewModeConditions {
  hasUrl: boolean;
  hasExtractedText: boolean;
  textAccess: FeatureAccess;
}

/** Returns `requestedMode` if the article can be shown in it, and Article mode otherwise. */
export function resolveViewMode(
  requestedMode: ViewMode,
  { hasUrl, hasExtractedText, textAccess }: ViewModeConditions,
): ViewMode {
  if (!hasUrl) return 'article';
  const canShowText = hasExtractedText ? textAccess.canView : textAccess.canEdit;
  return requestedMode === 'text' && !canShowText ? 'article' : requestedMode;
}
