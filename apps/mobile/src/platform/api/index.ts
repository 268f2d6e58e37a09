export { ApiError } from './api-error';
export type { Api } from './client';
export { accountApi, ApiContext, openApi, useApi } from './connect';
export { useOnline } from './online';
