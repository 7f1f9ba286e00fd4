import type { components, paths } from './generated/schema';

/** A request or response body, by its name in the OpenAPI document. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type Method = 'get' | 'post' | 'put' | 'delete';

export type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> = paths[P][M];

type ParametersOf<O> = O extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOf<O> = O extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : { body?: never };

export type RouteParameters<M extends Method, P extends keyof paths> = ParametersOf<
  Operation<M, P>
>;

export type RouteInput<M extends Method, P extends keyof paths> = RouteParameters<M, P> &
  BodyOf<Operation<M, P>>;

export type RouteResponse<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: { 200: { content: { 'application/json': infer Body } } } }
    ? Body
    : void;

/** The query string of the `GET` route `P`. */
export type QueryOf<P extends PathWith<'get'>> =
  RouteParameters<'get', P> extends { query?: infer Query } ? NonNullable<Query> : never;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}
