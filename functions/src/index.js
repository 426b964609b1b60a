// The options apply only to functions that are defined after this import.
import './common/globalOptions';

export * from './accounts';
export * from './fleet';
export * from './media';
export * from './missions';
export * from './retention';
export * from './routing';
export * from './tracking';
