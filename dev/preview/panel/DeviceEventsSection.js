import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { useSyncExternalStore } from 'react';
import { Section } from './Section';

const VISIBLE_EVENT_COUNT = 6;

function subscribeToDeviceEvents(listener) {
  window.addEventListener('deviceEvent', listener);
  return () => window.removeEventListener('deviceEvent', listener);
}

/** A shared tracking link becomes a link, so that the customer's page can be opened. */
const EventDetail = ({ detail = '' }) => {
  const text =
    typeof detail === 'string' ? detail : Object.values(detail).join(' · ');
  const [message, url] = text.split(/(https?:\S+)/);
  return (
    <>
      {message}
      {url && (
        <a href={url} target="_blank">
          {url}
        </a>
      )}
    </>
  );
};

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
          <EventDetail detail={detail} />
        </p>
      ))}
    </Section>
  );
};
