import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { AndroidWidget } from './AndroidWidget';
import { WIDGET_NAME } from './widgetName';
import { createEmptySnapshot, type WidgetHost, type WidgetSnapshot } from './widgetSnapshot';

const STORAGE_KEY = 'riffle.widgetSnapshot';

function renderSnapshot(snapshot: WidgetSnapshot): WidgetRepresentation {
  return {
    light: <AndroidWidget snapshot={snapshot} colorScheme="light" />,
    dark: <AndroidWidget snapshot={snapshot} colorScheme="dark" />,
  };
}

async function readSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as WidgetSnapshot);
}

export const widgetHost: WidgetHost = {
  readSnapshot,
  async writeSnapshot(snapshot) {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
    await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: () => renderSnapshot(snapshot) });
  },
  registerRedrawTask() {
    registerWidgetTaskHandler(async ({ renderWidget }) => {
      renderWidget(renderSnapshot((await readSnapshot()) ?? createEmptySnapshot(false)));
    });
  },
};
