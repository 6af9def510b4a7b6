import { api } from '../api';

export const sendReport = ({ targetType, targetId, reason }) =>
  api.post('/reports', { targetType, targetId, reason });
