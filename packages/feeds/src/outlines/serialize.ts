import { escapeHtml } from '../html.ts';
import { removeIllegalCharacters } from '../xml/repair.ts';
import type { OpmlDocument, OpmlFeed } from './types.ts';

interface FolderNode {
  isMustRead: boolean;
  folders: Map<string, FolderNode>;
  feeds: OpmlFeed[];
}

const RIFFLE_NAMESPACE = 'urn:riffle:opml';

function createNode(): FolderNode {
  return { isMustRead: false, folders: new Map(), feeds: [] };
}

function ensureFolder(root: FolderNode, path: string[]): FolderNode {
  return path.reduce((parent, name) => {
    const node = parent.folders.get(name) ?? createNode();
    parent.folders.set(name, node);
    return node;
  }, root);
}

function escapeXml(text: string): string {
  return escapeHtml(removeIllegalCharacters(text));
}

function renderAttributes(attributes: Record<string, string | boolean | null>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}="${escapeXml(String(value))}"`)
    .join(' ');
}

function renderOutlines(node: FolderNode, indent: string): string[] {
  const folderLines = Array.from(node.folders).flatMap(([name, folder]) => [
    `${indent}<outline ${renderAttributes({ text: name, title: name, 'riffle:mustRead': folder.isMustRead || null })}>`,
    ...renderOutlines(folder, `${indent}  `),
    `${indent}</outline>`,
  ]);
  const feedLines = node.feeds.map(({ title, url, siteUrl, mustRead }) => {
    const attributes = {
      type: 'rss',
      text: title,
      title,
      xmlUrl: url,
      htmlUrl: siteUrl,
      'riffle:mustRead': mustRead,
    };
    return `${indent}<outline ${renderAttributes(attributes)}/>`;
  });
  return [...folderLines, ...feedLines];
}

/** Writes OPML 2.0, to be saved as UTF-8. `document.invalid` is not written. */
export function serializeOpml(document: OpmlDocument, title: string): string {
  const root = createNode();
  for (const { path, isMustRead } of document.folders) ensureFolder(root, path).isMustRead ||= isMustRead;
  for (const feed of document.feeds) ensureFolder(root, feed.folder).feeds.push(feed);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<opml version="2.0" xmlns:riffle="${RIFFLE_NAMESPACE}">`,
    `  <head><title>${escapeXml(title)}</title></head>`,
    '  <body>',
    ...renderOutlines(root, '    '),
    '  </body>',
    '</opml>\n',
  ].join('\n');
}
