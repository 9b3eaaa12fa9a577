import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildActionUrl, buildEmail, buildMailtoUrl } from './shareTemplates';

const LINK = { url: 'https://tides.example/a?b=1&c=2', title: 'Q&A #1\nabout {url} for $&' };

describe('buildActionUrl', () => {
  test('inserts the URL as it is or encoded', () => {
    expect(buildActionUrl('x://{url}', LINK)).toBe('x://https://tides.example/a?b=1&c=2');
    expect(buildActionUrl('x://?u={url_encoded}', LINK)).toBe(
      'x://?u=https%3A%2F%2Ftides.example%2Fa%3Fb%3D1%26c%3D2',
    );
  });

  test('any title reaches the app as the value of one parameter', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), (title) => {
      const { searchParams } = new URL(
        buildActionUrl('x://add?title={title}&url={url_encoded}', { ...LINK, title }),
      );
      expect(Object.fromEntries(searchParams)).toEqual({ title, url: LINK.url });
    });
    fc.assert(property, { seed: 1, examples: [[LINK.title]] });
  });

  test('encodes whitespace that was typed into the template', () => {
    expect(buildActionUrl('x://add?list=To read\nsoon', LINK)).toBe('x://add?list=To%20read%0Asoon');
  });
});

describe('buildEmail', () => {
  const email = buildEmail({ subject: 'Re: {title}', template: '{title}\n{url}' }, LINK);

  test('keeps the subject on one line', () => {
    expect(email.subject).toBe('Re: Q&A #1 about {url} for $&');
  });

  test('keeps a token inside the title as text', () => {
    expect(email.body).toBe(`${LINK.title}\n${LINK.url}`);
  });
});

test('buildMailtoUrl lets no text add a header field', () => {
  const { searchParams } = new URL(buildMailtoUrl({ subject: 'A&bcc=x@example.com', body: 'One\nTwo #3' }));

  expect(Object.fromEntries(searchParams)).toEqual({ subject: 'A&bcc=x@example.com', body: 'One\r\nTwo #3' });
});
