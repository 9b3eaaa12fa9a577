import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ArticleSummary } from '@/domain/articles';
import { useArticleSequence } from '@/hooks/useArticleSequence';
import { useCommands } from '@/hooks/useCommands';
import { useLiveArticle, useOpeningRecord } from '@/hooks/useReaderArticle';
import { useReaderMode } from '@/hooks/useReaderMode';
import { useReaderScroll } from '@/hooks/useReaderScroll';
import { useScreenReader } from '@/hooks/useScreenReader';
import { announceMessage } from '@/services/announce';
import { useSettingsStore } from '@/stores/settingsStore';
import { useTheme } from '@/theme';
import { ShareSheet } from '../share/ShareSheet';
import { ArticleLocation } from './ArticleLocation';
import { ArticlePage } from './ArticlePage';
import { ArticlePager } from './ArticlePager';
import { TOP_BAR_HEIGHT } from './document/documentShell';
import { useArticleStyles } from './document/useArticleStyles';
import { HandOffSheet } from './HandOffSheet';
import { BOTTOM_BAR_HEIGHT, ReaderToolbars } from './ReaderToolbars';
import { useReaderActions, type ReaderSheet } from './useReaderActions';
import { ToolbarInsetsContext } from './WebPage';

/** Focus stays on the toolbar after a step, so a screen reader would not otherwise name the new article. */
function useStepAnnouncement({ id, title, feedTitle }: ArticleSummary): void {
  const announcedIdRef = useRef(id);
  useEffect(() => {
    if (announcedIdRef.current !== id) announceMessage(title || feedTitle);
    announcedIdRef.current = id;
  }, [id, title, feedTitle]);
}

/** Do not wrap it in `memo`: React 19.2 then leaves the effect events of its hooks stale. */
export function Reader({ firstArticle }: { firstArticle: ArticleSummary }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const articleStyles = useArticleStyles();
  const sequence = useArticleSequence(firstArticle);
  const article = useLiveArticle(sequence.current.article);
  const { mode, override, chooseMode, fallBackToArticle } = useReaderMode(article);
  const { tracker, isScrolledDown } = useReaderScroll(article.id, mode);
  const [openSheet, setOpenSheet] = useState<ReaderSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions = useReaderActions(article, sequence, setOpenSheet);

  const hidesToolbars = useSettingsStore((state) => state.hideToolbars);
  const isScreenReaderEnabled = useScreenReader();
  const [hasToolbarFocus, setHasToolbarFocus] = useState(false);
  const areToolbarsHidden = isScrolledDown && hidesToolbars && !isScreenReaderEnabled && !hasToolbarFocus;
  const toolbarInsets = {
    paddingTop: areToolbarsHidden ? 0 : TOP_BAR_HEIGHT,
    paddingBottom: areToolbarsHidden ? 0 : BOTTOM_BAR_HEIGHT + insets.bottom,
  };

  useOpeningRecord(article.id);
  useStepAnnouncement(article);
  useCommands({
    ...Object.fromEntries(Object.entries(actions).map(([id, action]) => [id, action.onPress])),
    moveLeft: actions.previous.onPress,
    moveRight: actions.next.onPress,
    showArticleMode: () => chooseMode('article'),
    showWebMode: () => chooseMode('web'),
    showTextMode: () => chooseMode('text'),
  });

  return (
    <View
      role="main"
      testID="reader-screen"
      style={{ flex: 1, paddingTop: insets.top, backgroundColor: colors.page }}
    >
      <ReaderToolbars
        actions={actions}
        mode={mode}
        isHidden={areToolbarsHidden}
        onChooseMode={chooseMode}
        onKeyboardFocusChange={setHasToolbarFocus}
      >
        <ToolbarInsetsContext value={toolbarInsets}>
          <ArticlePager
            sequence={sequence}
            renderPage={(entry) => (
              <ArticlePage
                article={entry.article}
                isActive={entry === sequence.current}
                hasEntranceAnimation={entry.index === 0}
                modeOverride={override?.articleId === entry.article.id ? override.mode : undefined}
                styles={articleStyles}
                scrollTracker={tracker}
                onShowArticleMode={fallBackToArticle}
              />
            )}
          />
        </ToolbarInsetsContext>
      </ReaderToolbars>
      <ShareSheet article={article} visible={openSheet === 'share'} onClose={closeSheet} />
      {article.url !== null && (
        <HandOffSheet
          url={article.url}
          title={article.title}
          visible={openSheet === 'handOff'}
          onClose={closeSheet}
        />
      )}
      <ArticleLocation article={article} />
    </View>
  );
}
