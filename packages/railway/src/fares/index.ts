export * from './break-even';
export * from './models';
export * from './tariff';
