import { expect, jest, test } from '@jest/globals';
import { runInNewContext } from 'node:vm';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { PALETTES } from '@/theme/palettes';
import { createEmptySnapshot, type WidgetHost, type WidgetSnapshot } from './widgetSnapshot';

type ColorScheme = 'light' | 'dark';

const mockIosWidget = { layout: '', props: undefined as object | undefined };

jest.mock('expo-widgets', () => ({
  createWidget(_name: string, layout: string) {
    mockIosWidget.layout = layout;
    return {
      updateSnapshot: (props: object) => (mockIosWidget.props = props),
      getTimeline: async () => [{ props: mockIosWidget.props }],
    };
  },
}));

const androidWidgetInfo = { widgetName: 'NewestArticles', widgetId: 1 };
const drawAndroidWidget = jest.fn<(trees: Record<ColorScheme, object>) => void>();
NativeModules.AndroidWidget = {
  getWidgetInfo: async () => [androidWidgetInfo],
  drawWidgetById: drawAndroidWidget,
};

const { widgetHost } = jest.requireActual<{ widgetHost: WidgetHost }>('./widgetHost');

/** Evaluates the layout as the iOS extension does: from its source text, with only @expo/ui in scope. */
function evaluateIosLayout(props: object | undefined, colorScheme: ColorScheme) {
  const createNode = (type: string, nodeProps: object) => ({ type, props: nodeProps });
  const componentNames = Object.keys(jest.requireActual<object>('@expo/ui/swift-ui'));
  const renderLayout = runInNewContext(`(${mockIosWidget.layout})`, {
    ...Object.fromEntries(componentNames.map((name) => [name, name])),
    ...jest.requireActual<object>('@expo/ui/swift-ui/modifiers'),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return renderLayout(props, { colorScheme });
}

/** Returns the view tree that native code receives, as JSON. */
async function drawWidget(snapshot: WidgetSnapshot, colorScheme: ColorScheme = 'light') {
  await widgetHost.writeSnapshot(snapshot);
  return JSON.stringify(
    Platform.OS === 'ios'
      ? evaluateIosLayout(mockIosWidget.props, colorScheme)
      : drawAndroidWidget.mock.lastCall?.[0][colorScheme],
  );
}

const SNAPSHOT: WidgetSnapshot = {
  ...createEmptySnapshot(true),
  articles: [
    {
      link: 'riffle://article/7',
      title: 'Tides',
      feedTitle: 'Harbour',
      imageUrl: 'https://a.example/',
      thumbnail: 'AAAA',
    },
    { link: 'riffle://article/3', title: 'Comets', feedTitle: 'Telescope', imageUrl: '', thumbnail: '' },
  ],
};

test('draws a linked row for each article', async () => {
  expect(await drawWidget(SNAPSHOT)).toMatch(
    /article\/7".*"Tides".*"Harbour".*article\/3".*"Comets".*"Telescope"/,
  );
});

test('draws an image only for an article with a thumbnail', async () => {
  expect((await drawWidget(SNAPSHOT)).match(/data:image[^"]*/g)).toEqual(['data:image/png;base64,AAAA']);
});

test('draws the empty message only without articles', async () => {
  expect(await drawWidget({ ...SNAPSHOT, articles: [] })).toContain(SNAPSHOT.emptyMessage);
  expect(await drawWidget(SNAPSHOT)).not.toContain(SNAPSHOT.emptyMessage);
});

test.each(['light', 'dark'] as const)('uses the %s palette', async (colorScheme) => {
  expect(await drawWidget(SNAPSHOT, colorScheme)).toContain(PALETTES[colorScheme].colors.text);
});

test('reads back the written snapshot', async () => {
  await widgetHost.writeSnapshot(SNAPSHOT);

  expect(await widgetHost.readSnapshot()).toEqual(SNAPSHOT);
});

if (Platform.OS === 'ios') {
  test('draws a placeholder without props', () => {
    expect(evaluateIosLayout({}, 'light').type).toBe('Spacer');
  });
} else {
  test('draws a newly added widget from the stored snapshot', async () => {
    const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
    widgetHost.registerRedrawTask?.();
    await widgetHost.writeSnapshot(SNAPSHOT);
    drawAndroidWidget.mockClear();

    const runTask = registerTask.mock.lastCall![1]();
    await runTask({ ...androidWidgetInfo, widgetAction: 'WIDGET_ADDED' });

    expect(JSON.stringify(drawAndroidWidget.mock.lastCall)).toContain('Tides');
  });
}
