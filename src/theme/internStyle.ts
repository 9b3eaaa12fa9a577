import { StyleSheet, type TextStyle } from 'react-native';

const stylesByJson = new Map<string, TextStyle>();

/**
 * Returns one registered style for all equal values of `style`. React Native then skips comparing it, and a browser
 * gets a class instead of inline properties. The entries are never freed, so use it only for values of the theme.
 */
export function internStyle(style: TextStyle): TextStyle {
  const json = JSON.stringify(style);
  const interned = stylesByJson.get(json) ?? StyleSheet.create({ style }).style;
  stylesByJson.set(json, interned);
  return interned;
}
