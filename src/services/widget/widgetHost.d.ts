import type { WidgetHost } from './widgetSnapshot';

/** Implemented for iOS and Android. Browsers have no widget. */
export const widgetHost: WidgetHost;
