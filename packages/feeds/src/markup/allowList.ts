const GLOBAL_ATTRIBUTES = ['id', 'title', 'lang', 'dir'];

const PLAIN_TAGS =
  `abbr address article aside b bdi bdo blockquote br caption cite code dd del dfn div dl dt em figcaption figure
  h1 h2 h3 h4 h5 h6 hr i ins kbd mark p picture pre q rp rt ruby s samp section small span strike strong sub
  summary sup table tbody tfoot thead tr tt u ul var wbr
  mfrac mi mn mo mover mroot mrow mspace msqrt mstyle msub msubsup msup mtable mtd mtext mtr munder munderover
  semantics`.split(/\s+/);

const TAG_ATTRIBUTES: Record<string, string[]> = {
  a: ['href'],
  audio: ['src', 'controls', 'preload'],
  details: ['open'],
  img: ['src', 'srcset', 'sizes', 'alt', 'width', 'height'],
  li: ['value'],
  math: ['display'],
  ol: ['start', 'reversed', 'type'],
  source: ['src', 'srcset', 'sizes', 'type', 'media'],
  td: ['colspan', 'rowspan', 'align'],
  th: ['colspan', 'rowspan', 'align', 'scope'],
  time: ['datetime'],
  video: ['src', 'poster', 'controls', 'preload', 'playsinline', 'loop', 'width', 'height'],
};

/** The attributes that each allowed tag may keep. `class` and `style` are absent, so content cannot restyle. */
export const ALLOWED_ATTRIBUTES = new Map(
  [...PLAIN_TAGS, ...Object.keys(TAG_ATTRIBUTES)].map((name) => [
    name,
    [...(TAG_ATTRIBUTES[name] ?? []), ...GLOBAL_ATTRIBUTES],
  ]),
);

/** Tags that are removed with their content. Other disallowed tags are removed and their content is kept. */
export const DISCARDED_TAGS = new Set(
  `annotation annotation-xml applet button iframe noembed noframes script select style svg template textarea
  title`.split(/\s+/),
);
