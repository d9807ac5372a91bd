export * from './families';
export { buildRoundedRect } from './geometry';
export * from './ornaments';
export * from './palettes';
