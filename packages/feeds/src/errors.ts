export type FeedErrorCode =
  'not_a_feed' | 'not_opml' | 'incomplete_file' | 'no_feed_found' | 'too_large' | 'too_deep' | 'invalid_url';

/** A refusal of bad input. `code` selects the text that users see; `message` names the exact cause. */
export class FeedError extends Error {
  readonly code: FeedErrorCode;

  constructor(code: FeedErrorCode, message: string) {
    super(message);
    this.name = 'FeedError';
    this.code = code;
  }
}
