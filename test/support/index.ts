export * from './actions';
export * from './app';
export * from './builders';
export * from './catalogue';
export * from './queries';
export * from './storage';
