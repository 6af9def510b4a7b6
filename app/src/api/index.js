export { api, authHeaders } from './client';
export { ApiError, errorMessage, isRefusal } from './errors';
export {
  addToList,
  dropFromList,
  itemsOf,
  listQuery,
  recordQuery,
  refresh,
} from './queries';
export { queryClient } from './queryClient';
