import { inspectDocument, type DocumentSummary, type FetchedDocument } from '@riffle/feeds/discovery';
import { FeedError } from '@riffle/feeds/errors';

/** Piscina calls the default export. */
export default function summarizeDocument(document: FetchedDocument): DocumentSummary {
  try {
    return inspectDocument(document);
  } catch (error) {
    // Only a built-in error keeps its class between threads.
    throw error instanceof FeedError ? new RangeError(error.message) : error;
  }
}
