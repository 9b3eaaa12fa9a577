import { router } from 'expo-router';
import { saveUiState } from '@/stores/uiStore';

/** Reopens the article saved in the UI store at its offset, without marking it read again. */
export function resumeArticle(articleId: number): void {
  router.navigate(`/article/${articleId}`);
}

/** Opens the reader. Next and previous follow the scope in the UI store. */
export function openArticle(articleId: number): void {
  saveUiState({ reading: null });
  router.navigate(`/article/${articleId}`);
}
