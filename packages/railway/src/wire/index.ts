export * from './article';
export * from './commuter-train';
export * from './fields';
export * from './terminal-movement';
