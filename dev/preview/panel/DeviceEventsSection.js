import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { useSyncExternalStore } from 'react';
import { Section } from './Section';

const VISIBLE_EVENT_COUNT = 6;

function subscribeToDeviceEvents(listener) {
  window.addEventListener('deviceEvent', listener);
  return () => window.removeEventListener('deviceEvent', listener);
}

export const DeviceEventsSection = () => {
  const eventCount = useSyncExternalStore(
    subscribeToDeviceEvents,
    () => window.deviceEvents.length,
  );
  const latestEvents = window.deviceEvents
    .slice(-VISIBLE_EVENT_COUNT)
    .reverse();
  return (
    <Section
      icon="message-text-outline"
      title="Speech, vibration, sharing and calls"
    >
      {latestEvents.map(({ type, detail }, index) => (
        <p key={eventCount - index}>
          <strong>{upperFirst(lowerCase(type))}</strong>{' '}
          {JSON.stringify(detail)}
        </p>
      ))}
    </Section>
  );
};
