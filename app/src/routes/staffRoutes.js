import PaymentsScreen from '../screens/staff/PaymentsScreen';
import QueueScreen from '../screens/staff/QueueScreen';
import ReviewScreen from '../screens/staff/ReviewScreen';
import SettlementScreen from '../screens/staff/SettlementScreen';
import StaffScreen from '../screens/staff/StaffScreen';

export default {
  screens: {
    Staff: StaffScreen,
    StaffQueue: QueueScreen,
    StaffReview: ReviewScreen,
    StaffPayments: PaymentsScreen,
    StaffSettlement: SettlementScreen,
  },
};
