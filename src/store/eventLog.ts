import { EMPTY_EVENT_LOG, eventLogSchema, type EventLog } from '../domain/eventLog';
import type { PersistedValueDefinition } from './persistedValue';

export const eventLogDefinition: PersistedValueDefinition<EventLog> = {
  key: 'eventLog',
  schema: eventLogSchema,
  defaultValue: EMPTY_EVENT_LOG,
};
