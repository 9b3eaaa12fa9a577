import { router } from 'expo-router';
import { saveUiState } from '@/stores/uiStore';

/** Opens the reader. Next and previous follow the scope in the UI store. */
export function openArticle(articleId: number): void {
  // The reader treats the saved article as resumed, and would not mark it read.
  saveUiState({ reading: null });
  router.navigate(`/article/${articleId}`);
}
