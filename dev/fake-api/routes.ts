import openApi from '../../backend/openapi.json';
import type { MeResponse } from '../../frontend/src/services/api';
import type * as sdk from '../../frontend/src/services/api/generated/sdk.gen';
import type { OperationId } from '../../frontend/src/services/api/queryKeys';

type SdkOptions<Id extends OperationId> = NonNullable<Parameters<(typeof sdk)[Id]>[0]>;

export type FakeRequest<Id extends OperationId = OperationId> = {
  operationId: Id;
  body: SdkOptions<Id>['body'];
  path: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, unknown>;
  /** The account of the bearer token. */
  caller: MeResponse | undefined;
};

export type FakeResponse<Id extends OperationId> = Exclude<
  Awaited<ReturnType<(typeof sdk)[Id]>>['data'],
  undefined
>;

export type Handler<Id extends OperationId> = (
  request: FakeRequest<Id>,
) => FakeResponse<Id> | Promise<FakeResponse<Id>>;

export type Handlers = { [Id in OperationId]?: Handler<Id> };

const ROUTES = Object.entries(openApi.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId }]) => ({
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    operationId: operationId.replace(/_(\w)/g, (_: string, letter: string) =>
      letter.toUpperCase(),
    ) as OperationId,
  })),
);

export function matchRoute(
  method: string,
  pathname: string,
): Pick<FakeRequest, 'operationId' | 'path'> {
  const route = ROUTES.find((route) => route.method === method && route.pattern.test(pathname));
  if (!route) throw new Error(`openapi.json has no route for method=${method} path=${pathname}`);
  return { operationId: route.operationId, path: { ...route.pattern.exec(pathname)?.groups } };
}
