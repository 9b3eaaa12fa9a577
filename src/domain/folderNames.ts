import { MAX_FOLDER_NAME_LENGTH } from './tree';

const MAX_QUALIFIER_LENGTH = 30;

/** Counts code points, as the tree's length rules do. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

function qualifyName(name: string, qualifier: string): string {
  const suffix = ` (${truncateText(qualifier, MAX_QUALIFIER_LENGTH)})`;
  return truncateText(name, MAX_FOLDER_NAME_LENGTH - [...suffix].length) + suffix;
}

/** Returns the first usable name of valid length for the folder at `path`: "News", "News (Tech)", "News (2)", … */
export function adaptFolderName(path: readonly string[], isUsable: (name: string) => boolean): string {
  const [name = '', parentName] = [...path].reverse();
  const preferredNames = [
    truncateText(name, MAX_FOLDER_NAME_LENGTH),
    ...(parentName ? [qualifyName(name, parentName)] : []),
  ];
  const preferredName = preferredNames.find(isUsable);
  if (preferredName) return preferredName;

  let ordinal = 2;
  while (!isUsable(qualifyName(name, String(ordinal)))) ordinal += 1;
  return qualifyName(name, String(ordinal));
}
