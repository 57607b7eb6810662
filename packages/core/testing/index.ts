export * from './generator/dice';
export * from './generator/household';
export * from './memory-driver';
