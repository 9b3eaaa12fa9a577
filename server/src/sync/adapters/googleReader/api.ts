import type { z } from 'zod';
import { createFormatError } from '../../serviceErrors.ts';
import { SLOW_CALL_TIMEOUT_MS, type Params, type ServiceHttp } from '../../serviceHttp.ts';
import { memoizeResult } from '../shared/requests.ts';
import type { Dialect } from './dialects.ts';

const FULL_WIDTH_ENTITIES: Record<string, string> = { '＆': '&amp;', '＜': '&lt;', '＞': '&gt;' };

/** Responses may carry a user id in place of `-`. */
export function normalizeStreamId(streamId: string): string {
  return streamId.replace(/^user\/[^/]+\//, 'user/-/');
}

/** The calling conventions of the Google Reader API. */
export class ReaderApi {
  private readonly root: string;
  private readonly getWriteToken = memoizeResult(async () => {
    // An OAuth client needs no write token.
    if (this.dialect.oauth) return undefined;
    return (await this.http.send(`${this.root}/token`)).body.toString().trim();
  });

  constructor(
    readonly http: ServiceHttp,
    readonly dialect: Dialect,
  ) {
    this.root = `${dialect.apiPath}/reader/api/0`;
  }

  read<Value>(schema: z.ZodType<Value>, path: string, query: Params = {}, form?: Params): Promise<Value> {
    return this.http.read(schema, `${this.root}/${path}`, { query: { output: 'json', ...query }, form });
  }

  async write(path: string, form: Params): Promise<void> {
    const response = await this.http.sendChange(`${this.root}/${path}`, {
      form: { T: await this.getWriteToken(), ...form },
    });
    if (response.body.toString().trim() !== 'OK') throw createFormatError(this.http.serviceName);
  }

  /** The one write that answers with JSON. */
  async quickAdd<Value>(schema: z.ZodType<Value>, feedUrl: string): Promise<Value> {
    const response = await this.http.sendChange(`${this.root}/subscription/quickadd`, {
      form: { T: await this.getWriteToken(), quickadd: feedUrl },
      timeoutMs: SLOW_CALL_TIMEOUT_MS,
    });
    return this.http.parseBody(schema, response);
  }

  restoreEscapes(title: string): string {
    if (!this.dialect.hasFullWidthEscapes) return title;
    return title.replace(/[＆＜＞]/g, (character) => FULL_WIDTH_ENTITIES[character] ?? character);
  }
}
