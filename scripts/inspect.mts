// Prints what Riffle reads from feed and OPML files, one JSON line for each file.
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { FeedError } from '@riffle/feeds/errors';
import { parseFeed, type FeedSource } from '@riffle/feeds/feed';
import { summarizeHtml } from '@riffle/feeds/html';
import { parseOpml } from '@riffle/feeds/opml';
import { sanitizeHtml } from '@riffle/feeds/sanitize';
import { normalizeInputUrl } from '@riffle/feeds/urls';

const USAGE = 'Usage: npm run -s inspect -- [--base URL] [--content-type TYPE] FILE...';

function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function describeFeed(bytes: Uint8Array, source: FeedSource): object {
  const feed = parseFeed(bytes, source);
  const items = feed.items.map(({ id, title, link, publishedAt, imageUrl, contentHtml, baseUrl }) => ({
    id,
    title,
    link,
    published: publishedAt === null ? null : new Date(publishedAt).toISOString(),
    image: imageUrl ?? summarizeHtml(contentHtml, baseUrl).imageUrl,
    html: sanitizeHtml(contentHtml, baseUrl),
  }));
  return { title: feed.title, items };
}

function describeOpml(bytes: Uint8Array): object {
  const { feeds, invalid } = parseOpml(bytes);
  return { feeds: feeds.map(({ url, folder }) => ({ url, folder })), ...(invalid.length > 0 && { invalid }) };
}

function describeDocument(bytes: Uint8Array, source: FeedSource): object {
  try {
    return describeFeed(bytes, source);
  } catch (feedError) {
    try {
      return describeOpml(bytes);
    } catch (opmlError) {
      throw opmlError instanceof FeedError && opmlError.code === 'not_opml' ? feedError : opmlError;
    }
  }
}

function describeFile(path: string, baseUrl: string, contentType: string | null): object {
  try {
    // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
    const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', path));
    return describeDocument(bytes, { url: baseUrl + encodeURIComponent(basename(path)), contentType });
  } catch (error) {
    return { error: getErrorMessage(error) };
  }
}

try {
  const { values, positionals } = parseArgs({
    options: {
      base: { type: 'string', default: 'https://feed.example/' },
      'content-type': { type: 'string' },
    },
    allowPositionals: true,
  });
  if (positionals.length === 0) throw new Error('No FILE argument was given.');
  const baseUrl = normalizeInputUrl(values.base).replace(/\/?$/, '/');
  for (const path of positionals) {
    console.log(JSON.stringify(describeFile(path, baseUrl, values['content-type'] ?? null)));
  }
} catch (error) {
  console.error(`${getErrorMessage(error)}\n${USAGE}`);
  process.exitCode = 2;
}
