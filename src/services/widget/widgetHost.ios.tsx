import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  clipShape,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import { PALETTES, type ThemeColors } from '@/theme/palettes';
import { WIDGET_NAME } from './widgetName';
import type { WidgetHost, WidgetSnapshot } from './widgetSnapshot';

/** WidgetKit draws its placeholder without props. */
type WidgetProps = Partial<{ snapshot: WidgetSnapshot; lightColors: ThemeColors; darkColors: ThemeColors }>;

// The widget extension evaluates this function's source text, so it can use only its arguments and @expo/ui.
function IosWidget(props: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const snapshot = props.snapshot;
  const colors = environment.colorScheme === 'dark' ? props.darkColors : props.lightColors;
  if (!snapshot || !colors) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const rows = snapshot.articles.map((article) => (
    <Link key={article.link} destination={article.link}>
      <HStack spacing={6} modifiers={[frame({ minHeight: 44 })]}>
        <VStack alignment="leading" spacing={1} modifiers={[multilineTextAlignment('leading')]}>
          <Text
            modifiers={[
              font({ textStyle: 'footnote', weight: 'semibold' }),
              foregroundStyle(colors.text),
              lineLimit(2),
            ]}
          >
            {article.title}
          </Text>
          <Text modifiers={[font({ textStyle: 'caption2' }), foregroundStyle(colors.muted), lineLimit(1)]}>
            {article.feedTitle}
          </Text>
        </VStack>
        <Spacer minLength={0} />
        {article.thumbnail !== '' && (
          <Image
            uiImage={'data:image/png;base64,' + article.thumbnail}
            modifiers={[
              resizable(),
              widgetAccentedRenderingMode('desaturated'),
              frame({ width: 44, height: 44 }),
              clipShape('roundedRectangle', 8),
              accessibilityHidden(),
            ]}
          />
        )}
      </HStack>
    </Link>
  ));

  return (
    <VStack
      alignment="leading"
      spacing={7}
      modifiers={[
        dynamicTypeSize({ max: 'xxLarge' }),
        // iOS 16 adds no content margins.
        padding({ all: environment.widgetContentMargins ? 0 : 16 }),
        containerBackground(colors.card, 'widget'),
      ]}
    >
      <HStack>
        <Text
          modifiers={[font({ textStyle: 'subheadline', weight: 'bold' }), foregroundStyle(colors.accentText)]}
        >
          {snapshot.title}
        </Text>
        <Spacer />
      </HStack>
      {rows.length > 0 ? (
        rows
      ) : (
        <Text modifiers={[font({ textStyle: 'subheadline' }), foregroundStyle(colors.muted)]}>
          {snapshot.emptyMessage}
        </Text>
      )}
      <Spacer minLength={0} />
    </VStack>
  );
}

const widget = createWidget(WIDGET_NAME, IosWidget);

export const widgetHost: WidgetHost = {
  async readSnapshot() {
    const [entry] = await widget.getTimeline();
    return entry?.props.snapshot ?? null;
  },
  async writeSnapshot(snapshot) {
    widget.updateSnapshot({ snapshot, lightColors: PALETTES.light.colors, darkColors: PALETTES.dark.colors });
  },
};
