import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.ts';
import type { UploadedFile, UploadOptions } from './upload.ts';

export interface Permission<Caller> {
  /** Whether the operation reads a bearer token; documented in openapi.json. */
  session: 'ignored' | 'optional' | 'required';
  /** Identifies the caller, or throws an ApiError with status 401 or 403. */
  authorize(request: Request, dependencies: Dependencies): Promise<Caller>;
}

export const anyone: Permission<null> = { session: 'ignored', authorize: async () => null };

/** What a controller receives. It declares the part that it reads, such as `{ params: { id: string } }`. */
export interface RouteInput<Caller, Params, Query, Body, File> {
  caller: Caller;
  params: Params;
  query: Query;
  body: Body;
  file: File;
  request: Request;
  response: Response;
}

interface RouteDefinition<Caller, Params, Query, Body, Upload, Result> {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, without the API prefix: `/models/:id`. */
  path: string;
  permission: Permission<Caller>;
  params?: z.ZodType<Params, Record<string, unknown>>;
  query?: z.ZodType<Query, Record<string, unknown>>;
  /** The JSON body or, with `upload`, the form's text fields. */
  body?: z.ZodType<Body>;
  /** Makes the request multipart/form-data, with one file in the field `file`. */
  upload?: Upload;
  /** The JSON response. Without `response` or `download`, the operation answers 204. */
  response?: z.ZodType<Result>;
  /** The media type of a response that the controller writes itself. */
  download?: string;
  status?: 200 | 201 | 202;
  handle(
    input: NoInfer<
      RouteInput<Caller, Params, Query, Body, Upload extends UploadOptions ? UploadedFile : undefined>
    >,
    dependencies: Dependencies,
  ): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<unknown, unknown, unknown, unknown, UploadOptions | undefined, unknown>;

/** Declares an operation once, for both Express and openapi.json, and checks its controller's types. */
export function defineRoute<
  Caller,
  Params = undefined,
  Query = undefined,
  Body = undefined,
  Upload extends UploadOptions | undefined = undefined,
  Result = void,
>(definition: RouteDefinition<Caller, Params, Query, Body, Upload, Result>): Route {
  return definition as Route;
}
