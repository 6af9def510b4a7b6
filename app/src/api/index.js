export { api, authHeaders } from './client';
export { ApiError, errorMessage, isRefusal } from './errors';
export { itemsOf, listQuery, recordQuery, refresh } from './queries';
export { queryClient } from './queryClient';
