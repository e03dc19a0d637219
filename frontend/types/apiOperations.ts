import type { components, paths } from './api.generated';

export type ApiSchemas = components['schemas'];
export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends ApiMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends { responses: unknown } ? Path : never;
}[keyof paths];

type Operation<Method extends ApiMethod, Path extends keyof paths> = paths[Path][Method];
type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : void;

type RequestParameters<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;
type RequestBody<Op> = Op extends { requestBody?: { content: { 'application/json': infer Json } } }
  ? unknown extends Json
    ? unknown
    : { body: Json }
  : unknown;

export type ApiRequest<Method extends ApiMethod, Path extends keyof paths> = RequestParameters<
  Operation<Method, Path>
> &
  RequestBody<Operation<Method, Path>>;

export type ApiResponse<Method extends ApiMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never;
