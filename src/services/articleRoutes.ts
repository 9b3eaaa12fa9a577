import { router } from 'expo-router';

/** Opens the reader. Next and previous follow the scope in the UI store. */
export function openArticle(articleId: number): void {
  router.navigate(`/article/${articleId}`);
}
