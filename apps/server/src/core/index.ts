export type { Database } from './database/database';
export type { ChangeContext, Context, Feature, View } from './feature';
export { stationIdSchema, instantSchema, trainNoSchema } from './http/fields';
export {
  operatorRoute,
  type Gatekeeper,
  type Key,
  type Role,
} from './http/operator-route';
export { publicRoute } from './http/public-route';
export { lineSchema, translatedSchema } from './http/text-fields';
export { eachRow, Refusal } from './refusal';
export type { Ops } from './ops/ops';
export { formatTable } from './ops/table';
export { readDate, readTime } from './ops/typed-time';
