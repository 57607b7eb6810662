export * from './memory-driver';
