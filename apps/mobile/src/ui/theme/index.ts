export * from './colours';
export * from './tokens';
export * from './type';
export * from './use-colours';
