import { useSyncExternalStore } from 'react';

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
    <section>
      <h2>Speech, vibration, sharing and calls</h2>
      {latestEvents.map(({ type, detail }, index) => (
        <p key={eventCount - index}>
          <code>{type}</code> {JSON.stringify(detail)}
        </p>
      ))}
    </section>
  );
};
