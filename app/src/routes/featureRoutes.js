import accountRoutes from './accountRoutes';
import fundraisingRoutes from './fundraisingRoutes';
import givingRoutes from './givingRoutes';
import orgRoutes from './orgRoutes';
import receiptRoutes from './receiptRoutes';

const FEATURES = [
  givingRoutes,
  receiptRoutes,
  fundraisingRoutes,
  orgRoutes,
  accountRoutes,
];

const gather = kind =>
  Object.assign({}, ...FEATURES.map(feature => feature[kind]));

export const tabs = gather('tabs');

export const screens = gather('screens');
