import ReceiptScreen from '../screens/receipt/ReceiptScreen';
import TraceScreen from '../screens/receipt/TraceScreen';
import PostUpdateScreen from '../screens/updates/PostUpdateScreen';
import SpendingScreen from '../screens/updates/SpendingScreen';
import ViewerScreen from '../screens/updates/ViewerScreen';

export default {
  screens: {
    PostUpdate: PostUpdateScreen,
    Receipt: ReceiptScreen,
    Spending: SpendingScreen,
    Trace: TraceScreen,
    Viewer: ViewerScreen,
  },
};
