import { DeliveryScreen } from '@/screens/orders/DeliveryScreen';
import { OrderFormScreen } from '@/screens/orders/OrderFormScreen';
import { OrderScreen } from '@/screens/orders/OrderScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';
import { route } from '../route';

export const orderRoutes = {
  Orders: route(() => OrdersScreen, 'orders/:kind'),
  OrderForm: route(() => OrderFormScreen, 'orders/:kind/write'),
  Order: route(() => OrderScreen, 'ordered/:orderId'),
  Delivery: route(() => DeliveryScreen, 'ordered/:orderId/deliver'),
};
