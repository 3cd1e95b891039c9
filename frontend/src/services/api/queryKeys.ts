import type { QueryKey } from '@tanstack/react-query';

import type * as sdk from './generated/sdk.gen';

export type OperationId = keyof typeof sdk;

/** The first element of every generated query key. */
type QueryKeyParams = {
  _id?: OperationId;
  _infinite?: boolean;
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
};

export function getQueryKeyParams([params]: QueryKey): QueryKeyParams {
  return typeof params === 'object' && params !== null ? params : {};
}

/** Matches every query of `operationId`, whatever its parameters. */
export function createOperationKey(operationId: OperationId): QueryKey {
  return [{ _id: operationId }];
}
