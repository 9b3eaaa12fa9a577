import { Router, type Request } from 'express';
import { createSampleFeed, listSiteFeeds, type SampleFeed } from './articles.ts';
import type { SampleSite } from './catalog.ts';
import { FEED_FORMATS } from './feeds.ts';
import { drawPreviewImage } from './images.ts';
import { renderArticlePage, renderHomePage } from './pages.ts';

/** Serves one site's home page, feeds, articles and images. Express answers conditional requests with 304. */
export function createSiteRouter(site: SampleSite, now: number): Router {
  const router = Router();
  const images = new Map<number, Promise<Buffer>>();
  // URLs follow the Host header, so that they also work for a phone on the same network.
  const getFeed = (request: Request): SampleFeed => createSampleFeed(site, `http://${request.host}`, now);

  router.get('/', (request, response) => {
    response.send(renderHomePage(getFeed(request)));
  });

  router.get('/articles/:slug', (request, response, next) => {
    const feed = getFeed(request);
    const article = feed.articles.find(({ slug }) => slug === request.params.slug);
    if (!article) return next();
    response.send(renderArticlePage(feed, article));
  });

  router.get('/images/:index.png', async (request, response, next) => {
    const index = Number(request.params.index);
    if (site.headlines[index] === undefined) return next();
    const image = images.get(index) ?? drawPreviewImage(site, index);
    images.set(index, image);
    response
      .type('png')
      .set('Cache-Control', 'max-age=86400')
      .send(await image);
  });

  router.get('/:fileName', (request, response, next) => {
    const feed = listSiteFeeds(getFeed(request)).find(({ feedUrl }) =>
      feedUrl.endsWith(`/${request.params.fileName}`),
    );
    if (!feed) return next();
    const { contentType, render } = FEED_FORMATS[site.format];
    response.type(contentType).set('Last-Modified', new Date(now).toUTCString()).send(render(feed));
  });

  return router;
}
