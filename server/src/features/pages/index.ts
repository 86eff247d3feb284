export { policyHandlers } from './policies';
export { servePages } from './serve-pages';
