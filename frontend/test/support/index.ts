export * from '../../../dev/fake-api';
export * from './phone';
export * from './render';
export { fakeCamera } from './fakeCamera';
export * from './actions';
