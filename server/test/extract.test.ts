import { expect, test } from 'vitest';
import { buildPage, PARAGRAPH, serveResponse } from './support/documents.ts';
import { shareTestServer, startServerForTest } from './support/testServer.ts';

const shared = shareTestServer();

async function extractPage(page: string | Buffer, contentType = 'text/html') {
  const site = await serveResponse(page, { 'content-type': contentType });
  return { site, ...(await shared.device.get('/extract', { url: `${site.url}/posts/1` })) };
}

test('the title and paragraphs are returned without the rest of the page', async () => {
  const { body } = await extractPage(buildPage());
  expect(body).toEqual({
    title: 'Shallow Water',
    text: `${PARAGRAPH}\n\n${PARAGRAPH}`,
    html: expect.stringContaining(`<p>${PARAGRAPH}</p>`),
  });
});

test('a class on the root element does not bring in the rest of the page', async () => {
  const { body } = await extractPage(`<html class="has-sidebar">${buildPage()}`);
  expect(body.text).toBe(`${PARAGRAPH}\n\n${PARAGRAPH}`);
});

test('relative URLs become absolute', async () => {
  const { site, body } = await extractPage(
    buildPage('<p>See <a href="2">the next post</a> for more. <img src="/stones.jpg"></p>'),
  );
  expect(body.html).toContain(`href="${site.url}/posts/2"`);
  expect(body.html).toContain(`src="${site.url}/stones.jpg"`);
});

test("the page's own base URL is honoured", async () => {
  const { site, body } = await extractPage(
    `<base href="/files/">${buildPage('<p><img src="stones.jpg"></p>')}`,
  );
  expect(body.html).toContain(`src="${site.url}/files/stones.jpg"`);
});

test('markup that runs script is removed', async () => {
  const { body } = await extractPage(
    buildPage(
      '<p onclick="run()">Kept text, <a href="javascript:run()">link</a>.<img src="a.png" onerror="run()"><script>run()</script></p>',
    ),
  );
  expect(body.html).toContain('Kept text');
  expect(body.html).not.toContain('run()');
});

test("the page's declared encoding is used", async () => {
  const { body } = await extractPage(
    Buffer.from(`<meta charset="windows-1252">${buildPage('<p>La rivière.</p>')}`, 'latin1'),
  );
  expect(body.text).toContain('La rivière.');
});

test('a page without text fails', async () => {
  expect(await extractPage('<div id="root"></div>')).toMatchObject({
    status: 422,
    body: { code: 'extraction_failed' },
  });
});

test('a document that is not HTML fails', async () => {
  expect((await extractPage('%PDF-1.7', 'application/pdf')).body.message).toBe(
    'The response is not an HTML page.',
  );
});

test('a page that takes minutes to parse ends at the deadline, while other requests are answered', async () => {
  const { device } = await startServerForTest({ parseTimeoutMs: 3000 });
  const site = await serveResponse('<div>text'.repeat(200_000));
  const extraction = device.get('/extract', { url: site.url });
  await expect.poll(() => site.requests.length, { timeout: 30_000 }).toBe(1);

  expect((await device.get('/health')).status).toBe(200);
  expect(await extraction).toMatchObject({ status: 504, body: { code: 'timeout' } });
});
