// What a gallery's first screen waits for. Every other topic is in `later`.
export * from './activity';
export * from './common';
export * from './errors';
export * from './format';
export * from './items';
