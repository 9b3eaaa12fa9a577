/** The bundled URL actions, by group. An entry with `isAppleOnly` has no handler on Android. */
export const DIRECTORY_URL_ACTIONS = {
  tasks: [
    { id: 'things', template: 'things:///add?title={title}&notes={url_encoded}', isAppleOnly: true },
    { id: 'omniFocus', template: 'omnifocus:///add?name={title}&note={url_encoded}', isAppleOnly: true },
    { id: 'todoist', template: 'todoist://addtask?content={title}%20{url_encoded}', isAppleOnly: false },
    { id: 'bear', template: 'bear://x-callback-url/grab-url?url={url_encoded}', isAppleOnly: true },
    {
      id: 'drafts',
      template: 'drafts://x-callback-url/create?text={title}%0A{url_encoded}',
      isAppleOnly: true,
    },
    { id: 'obsidian', template: 'obsidian://new?content={title}%0A{url_encoded}', isAppleOnly: false },
  ],
  web: [
    { id: 'firefox', template: 'firefox://open-url?url={url_encoded}', isAppleOnly: true },
    { id: 'wayback', template: 'https://web.archive.org/web/{url}', isAppleOnly: false },
    {
      id: 'bluesky',
      template: 'https://bsky.app/intent/compose?text={title}%20{url_encoded}',
      isAppleOnly: false,
    },
    { id: 'telegram', template: 'https://t.me/share/url?url={url_encoded}&text={title}', isAppleOnly: false },
  ],
} as const;
