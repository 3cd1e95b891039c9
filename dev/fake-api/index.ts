export * from './builders';
export * from './FakeApiServer';
export * from './FakeWebSocket';
export * from './faults';
