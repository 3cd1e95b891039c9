export * from './accounts';
export * from './adjustments';
export * from './audit';
export * from './cash';
export * from './common';
export * from './reports';
export * from './shifts';
