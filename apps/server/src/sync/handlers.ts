import { businessHandlers } from '../business/handlers';
import type { Handlers } from './push-context';

export const HANDLERS: Handlers = {
  ...businessHandlers,
};
