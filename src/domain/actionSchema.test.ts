import { describe, expect, test } from 'vitest';
import { DIRECTORY_URL_ACTIONS } from './actionDirectory';
import { createActionSchema, MAX_ACTIONS_PER_FILE, parseActionFile } from './actionSchema';

const schema = createActionSchema((code) => code);
const ACTION = { kind: 'url', name: 'Notes', subject: '', template: 'notes://add?url={url_encoded}' };

function parseValue(value: unknown) {
  return parseActionFile(JSON.stringify(value), schema);
}

describe('the action schema', () => {
  test.each([
    ['', 'template'],
    ['notes:add?url={url}', 'missingSeparator'],
    ['{title}://add', 'missingScheme'],
    ['java{title}://add', 'missingScheme'],
    ['java\tscript://%0Aalert(1)', 'missingScheme'],
    [' JavaScript://%0Aalert(1)', 'forbiddenScheme'],
    ['data:text/html,<a href="x://">', 'forbiddenScheme'],
    ['intent://{url}', 'forbiddenScheme'],
    ['notes://add?by={author}', 'unknownToken'],
    ['notes://add?url={URL}', 'unknownToken'],
    ['notes://add?url={ url }', 'unknownToken'],
  ])('rejects the URL template %j as %s', (template, expectedCode) => {
    expect(() => schema.validateSync({ ...ACTION, template })).toThrow(new RegExp(`^${expectedCode}$`));
  });

  test('accepts JSON inside a URL template', () => {
    expect(schema.isValidSync({ ...ACTION, template: 'x://json?data={"title":"{title}"}' })).toBe(true);
  });

  test('accepts an email body without "://"', () => {
    expect(schema.isValidSync({ ...ACTION, kind: 'email', template: 'See {url}' })).toBe(true);
  });

  test('rejects an unknown token in an email subject', () => {
    expect(() => schema.validateSync({ ...ACTION, kind: 'email', subject: '{feed}' })).toThrow(
      'unknownToken',
    );
  });

  test.each(Object.values(DIRECTORY_URL_ACTIONS).flat())(
    'accepts the directory entry $id',
    ({ template }) => {
      expect(schema.isValidSync({ ...ACTION, template })).toBe(true);
    },
  );
});

describe('parseActionFile', () => {
  test('reads a single action, with defaults and without unknown fields', () => {
    expect(parseValue({ name: ' Notes ', template: ACTION.template, id: 7 })).toEqual([{ action: ACTION }]);
  });

  test('reports each invalid entry, and keeps the valid ones', () => {
    const entries = [
      { name: 'Script', template: 'javascript://x' },
      { name: 'List', template: ['x://'] },
      { ...ACTION, kind: 'fax' },
      ACTION,
    ];

    expect(parseValue(entries)).toEqual([
      { name: 'Script', error: 'forbiddenScheme' },
      { name: 'List', error: 'notText' },
      { name: 'Notes', error: 'kind' },
      { action: ACTION },
    ]);
  });

  test.each(['', '<opml/>', '[]', 'null', '{"version":1}', '[{"template":'])('refuses %j', (text) => {
    expect(parseActionFile(text, schema)).toBe('notActions');
  });

  test('refuses more than MAX_ACTIONS_PER_FILE entries', () => {
    expect(parseValue(Array(MAX_ACTIONS_PER_FILE + 1).fill(ACTION))).toBe('tooManyActions');
  });
});
