/** Identifies the widget in both native projects. Changing it removes the widgets that users have placed. */
export const WIDGET_NAME = 'NewestArticles';
