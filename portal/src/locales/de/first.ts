export * from './activity';
export * from './common';
export * from './errors';
export * from './format';
export * from './items';
