export * from './color';
export * from './layout';
export * from './material';
export * from './paths';
export * from './random';
export * from './svg';
