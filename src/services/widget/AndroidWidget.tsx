// The library calls these components as plain functions, so they cannot use hooks, fragments or the React Compiler.
'use no memo';

import type { JSX } from 'react';
import { FlexWidget, ImageWidget, ListWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { PALETTES, type ColorName } from '@/theme/palettes';
import { RADIUS, SPACE } from '@/theme/tokens';
import type { WidgetArticle, WidgetSnapshot } from './widgetSnapshot';

type WidgetColors = Record<ColorName, HexColor>;

const THUMBNAIL_SIZE = 44;

function ArticleRow({ article, colors }: { article: WidgetArticle; colors: WidgetColors }): JSX.Element {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: article.link }}
      accessibilityLabel={`${article.title}, ${article.feedTitle}`}
      style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', paddingVertical: 6 }}
    >
      <FlexWidget style={{ flex: 1, width: 0 }}>
        <TextWidget
          text={article.title}
          maxLines={2}
          truncate="END"
          style={{ fontSize: 14, fontWeight: '600', color: colors.text }}
        />
        <TextWidget
          text={article.feedTitle}
          maxLines={1}
          truncate="END"
          style={{ fontSize: 12, color: colors.muted }}
        />
      </FlexWidget>
      {article.thumbnail !== '' && (
        <ImageWidget
          image={`data:image/png;base64,${article.thumbnail}`}
          imageWidth={THUMBNAIL_SIZE}
          imageHeight={THUMBNAIL_SIZE}
          radius={RADIUS.badge}
          style={{ marginLeft: SPACE.md }}
        />
      )}
    </FlexWidget>
  );
}

interface AndroidWidgetProps {
  snapshot: WidgetSnapshot;
  colorScheme: 'light' | 'dark';
}

export function AndroidWidget({ snapshot, colorScheme }: AndroidWidgetProps): JSX.Element {
  const { title, articles, emptyMessage } = snapshot;
  const colors = PALETTES[colorScheme].colors as WidgetColors;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={articles.length > 0 ? title : `${title}. ${emptyMessage}`}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: SPACE.lg,
        paddingVertical: SPACE.md,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
      }}
    >
      <TextWidget
        text={title}
        style={{ fontSize: 15, fontWeight: '700', color: colors.accentText, marginBottom: SPACE.xs }}
      />
      {articles.length > 0 ? (
        <ListWidget>
          {articles.map((article) => (
            <ArticleRow key={article.link} article={article} colors={colors} />
          ))}
        </ListWidget>
      ) : (
        <TextWidget text={emptyMessage} style={{ fontSize: 14, color: colors.muted }} />
      )}
    </FlexWidget>
  );
}
