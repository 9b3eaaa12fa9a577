import { Body, Controller, Post } from '@nestjs/common';
import type {
  ArticlesRequest,
  ArticlesResponse,
  CompareRequest,
  CompareResponse,
  MarksRequest,
  MarksResponse,
  OperationRequest,
  OperationResponse,
  PullRequest,
  PullResponse,
} from '@riffle/contract';
import { CurrentCaller, type Caller } from '../devices/caller.ts';
import { Endpoint } from '../http/openApi.ts';
import { SessionService } from '../session/session.service.ts';
import { compareSets, fetchArticlesById } from './engine/compare.ts';
import { applyMarks } from './engine/marks.ts';
import { applyOperation } from './engine/operations.ts';
import { pullPage } from './engine/pull.ts';
import * as schemas from './sync.schemas.ts';

@Controller('sync')
export class SyncController {
  constructor(private readonly sessions: SessionService) {}

  @Post('pull')
  @Endpoint('Return the next page of a first or incremental sync', schemas.pullResponseSchema)
  async pullPage(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.pullRequestSchema }) request: PullRequest,
  ): Promise<PullResponse> {
    const run = await this.sessions.openSession(caller, request.tokenRef);
    return run((connection) => pullPage(connection, request));
  }

  @Post('compare')
  @Endpoint("Compare the device's unread and starred ids with the service's", schemas.compareResponseSchema)
  async compareSets(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.compareRequestSchema }) request: CompareRequest,
  ): Promise<CompareResponse> {
    const run = await this.sessions.openSession(caller, request.tokenRef);
    return run((connection) => compareSets(connection, request));
  }

  @Post('articles')
  @Endpoint('Return articles by id', schemas.articlesResponseSchema)
  async fetchArticles(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.articlesRequestSchema }) request: ArticlesRequest,
  ): Promise<ArticlesResponse> {
    const run = await this.sessions.openSession(caller, request.tokenRef);
    return run((connection) => fetchArticlesById(connection, request.ids));
  }

  @Post('marks')
  @Endpoint(
    'Set the read or starred state of articles, with an outcome for each id',
    schemas.marksResponseSchema,
  )
  async applyMarks(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.marksRequestSchema }) request: MarksRequest,
  ): Promise<MarksResponse> {
    return applyMarks(await this.sessions.openSession(caller, request.tokenRef), request);
  }

  @Post('operation')
  @Endpoint('Edit a feed or folder, or save an article', schemas.operationResponseSchema)
  async applyOperation(
    @CurrentCaller() caller: Caller,
    @Body({ schema: schemas.operationRequestSchema }) request: OperationRequest,
  ): Promise<OperationResponse> {
    const run = await this.sessions.openSession(caller, request.tokenRef);
    return run((connection) => applyOperation(connection, request.operation));
  }
}
