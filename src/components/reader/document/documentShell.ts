/** Content can load images and media, and nothing else. */
const CONTENT_POLICY = [
  "default-src 'none'",
  'img-src http: https: data:',
  'media-src http: https:',
  "font-src 'self' data:",
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/** The elements that scroll sideways when too wide. A drag that starts in one is not a swipe. */
export const SCROLLER_SELECTOR = 'pre, table, math[display="block"]';
/** The height of the top toolbar, which lies over the page. */
export const TOP_BAR_HEIGHT = 60;

interface DocumentParts {
  styles: string;
  /** Sanitised markup. */
  body: string;
  /** The app's own script. Its nonce is the policy's only script source. */
  script?: { source: string; nonce: string };
}

export function renderDocument({ styles, body, script }: DocumentParts): string {
  const policy = script ? `${CONTENT_POLICY}; script-src 'nonce-${script.nonce}'` : CONTENT_POLICY;
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<base target="_blank">
<style>${styles}</style>
${script ? `<script nonce="${script.nonce}">${script.source}</script>` : ''}
</head>
<body>${body}</body>
</html>`;
}
