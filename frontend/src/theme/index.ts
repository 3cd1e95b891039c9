export * from './banknoteColors';
export * from './colors';
export * from './themes';
export * from './tokens';
export * from './typography';
