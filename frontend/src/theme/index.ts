export * from './banknoteColors';
export * from './colors';
export * from './fontScale';
export * from './themes';
export * from './tokens';
export * from './typography';
