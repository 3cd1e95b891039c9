export * from './errors';
export * from './generated/@tanstack/react-query.gen';
export type * from './generated/types.gen';
export { invalidateEntities } from './invalidation';
