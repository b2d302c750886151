import type { Handlers } from '../routing';
import { accountHandlers } from './accounts';
import { healthCheckHandlers } from './healthChecks';
import { mediaHandlers } from './media';
import { messageHandlers } from './messages';
import { nutritionHandlers } from './nutrition';
import { petHandlers } from './pets';
import { recordHandlers } from './records';
import { reminderHandlers } from './reminders';
import { subscriptionHandlers } from './subscriptions';
import { timelineHandlers } from './timeline';

export const handlers: Handlers = {
  ...accountHandlers,
  ...healthCheckHandlers,
  ...mediaHandlers,
  ...messageHandlers,
  ...nutritionHandlers,
  ...petHandlers,
  ...recordHandlers,
  ...reminderHandlers,
  ...timelineHandlers,
  ...subscriptionHandlers,
};
