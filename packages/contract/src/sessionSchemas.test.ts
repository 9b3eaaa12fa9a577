import { describe, expect, it } from 'vitest';
import { buildCredentialsSchema, parseServerUrl } from './sessionSchemas.ts';

describe('parseServerUrl', () => {
  it.each([
    [' rss.example/reader ', 'https://rss.example/reader'],
    ['rss.example:8443', 'https://rss.example:8443/'],
    ['HTTP://rss.example', 'http://rss.example/'],
    ['localhost:8080/rss', 'http://localhost:8080/rss'],
    ['127.0.0.1.rss.example', 'https://127.0.0.1.rss.example/'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseServerUrl(text)?.href).toBe(expected);
  });

  it.each(['ftp://rss.example', 'not a host', 'https://name:secret@rss.example'])('rejects %j', (text) => {
    expect(parseServerUrl(text)).toBeNull();
  });
});

describe('buildCredentialsSchema', () => {
  it('trims every field except the password', () => {
    const input = { serverUrl: ' rss.example ', username: ' name ', password: ' secret ' };
    const expected = { serverUrl: 'rss.example', username: 'name', password: ' secret ' };
    expect(buildCredentialsSchema('freshrss').validateSync(input)).toEqual(expected);
  });

  it('drops the server URL of a hosted service', () => {
    const input = { serverUrl: 'rss.example', username: 'name', password: 'secret' };
    expect(buildCredentialsSchema('feedbin').validateSync(input).serverUrl).toBeUndefined();
  });

  it('requires a server URL only where the service has no default', () => {
    const input = { serverUrl: '', username: 'name', password: 'secret' };
    expect(buildCredentialsSchema('newsblur').isValidSync(input)).toBe(true);
    expect(buildCredentialsSchema('freshrss').isValidSync(input)).toBe(false);
  });
});
