export interface OpmlFeed {
  url: string;
  title: string;
  siteUrl: string | null;
  /** Folder names from the root down; empty for a feed at the root. */
  folder: string[];
  /** The feed's own Must Read include (true) or exclude (false); null when it follows its folder. */
  mustRead: boolean | null;
}

export interface OpmlFolder {
  path: string[];
  isMustRead: boolean;
}

export interface OpmlDocument {
  /** In document order. A feed that is listed several times appears several times. */
  feeds: OpmlFeed[];
  /** Each folder once, parents before children, including empty folders. */
  folders: OpmlFolder[];
  /** Feed outlines whose address is missing or is not http(s). */
  invalid: { title: string; url: string }[];
}
