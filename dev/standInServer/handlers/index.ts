import type { Handlers } from '../routing';
import { accountHandlers } from './accounts';
import { mediaHandlers } from './media';
import { messageHandlers } from './messages';
import { nutritionHandlers } from './nutrition';
import { petHandlers } from './pets';

export const handlers: Handlers = {
  ...accountHandlers,
  ...mediaHandlers,
  ...messageHandlers,
  ...nutritionHandlers,
  ...petHandlers,
};
