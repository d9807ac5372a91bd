export * from './imageBatch';
export { ImageUnreadableError } from './imageFiles';
export * from './imageStore';
