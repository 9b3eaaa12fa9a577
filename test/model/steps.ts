import fc from 'fast-check';

/** These feeds hold the articles, and are renamed and moved. */
export const PERMANENT_FEED_URLS = ['https://one.example/feed', 'https://two.example/feed'];
/** These are subscribed and unsubscribed. */
const TRANSIENT_FEED_URLS = ['https://three.example/feed', 'https://four.example/feed'];
export const ARTICLE_TITLES = ['First', 'Second', 'Third', 'Fourth'];
export const PERMANENT_FOLDER_LETTERS = ['A', 'B'];
/** This folder is created and deleted. */
export const TRANSIENT_FOLDER_LETTER = 'C';

const permanentFeedUrl = fc.constantFrom(...PERMANENT_FEED_URLS);
const destination = fc.constantFrom('root', ...PERMANENT_FOLDER_LETTERS, TRANSIENT_FOLDER_LETTER);

const edit = fc.oneof(
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constant('mark' as const),
      kind: fc.constantFrom('read' as const, 'unread' as const, 'star' as const, 'unstar' as const),
      titles: fc.subarray(ARTICLE_TITLES, { minLength: 1 }),
    }),
  },
  fc.record({ type: fc.constant('renameFeed' as const), feedUrl: permanentFeedUrl }),
  fc.record({ type: fc.constant('moveFeed' as const), feedUrl: permanentFeedUrl, destination }),
  fc.record({
    type: fc.constant('toggleFeed' as const),
    feedUrl: fc.constantFrom(...TRANSIENT_FEED_URLS),
    destination,
  }),
  fc.record({
    type: fc.constant('renameFolder' as const),
    letter: fc.constantFrom(...PERMANENT_FOLDER_LETTERS),
  }),
  fc.record({ type: fc.constant('toggleFolder' as const) }),
);

/** Something that can also happen while a request is in flight. */
const action = fc.oneof(
  { weight: 8, arbitrary: fc.record({ type: fc.constant('editHere' as const), edit }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('editElsewhere' as const), edit }) },
  fc.record({ type: fc.constant('publish' as const) }),
  fc.record({ type: fc.constant('reset' as const), isMarksOnly: fc.boolean() }),
  fc.record({ type: fc.constant('restore' as const) }),
);

const requestIndex = fc.nat(3);
const fault = fc.oneof(
  fc.record({ type: fc.constant('none' as const) }),
  fc.record({ type: fc.constant('disconnect' as const), requestIndex }),
  fc.record({
    type: fc.constant('status' as const),
    requestIndex,
    status: fc.constantFrom(401 as const, 429 as const, 500 as const, 500 as const),
  }),
  fc.record({ type: fc.constant('lostReply' as const), requestIndex }),
  fc.record({
    type: fc.constant('lateReply' as const),
    requestIndex,
    actions: fc.array(action, { minLength: 1, maxLength: 3 }),
  }),
  fc.record({ type: fc.constant('crash' as const), statementIndex: fc.nat(60) }),
);

export const stepSequence = fc.array(
  fc.oneof({ weight: 15, arbitrary: action }, fc.record({ type: fc.constant('failUntilIssue' as const) }), {
    weight: 6,
    arbitrary: fc.record({ type: fc.constant('sync' as const), fault }),
  }),
  { maxLength: 40, size: 'max' },
);

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type ModelEdit = Generated<typeof edit>;
export type Fault = Generated<typeof fault>;
export type Step = Generated<typeof stepSequence>[number];
