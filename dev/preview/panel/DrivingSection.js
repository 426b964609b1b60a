import { DEFAULT_DRIVING_SPEED_KMH, DRIVING_SPEEDS_KMH } from '../drivingSpeed';
import { setControls } from '../previewControls';
import { Select, useControls } from './panelInputs';
import { Section } from './Section';

const SPEED_OPTIONS = Object.fromEntries(
  DRIVING_SPEEDS_KMH.map(speedKmh => [speedKmh, `${speedKmh} km/h`]),
);
const GPS_SIGNALS = { good: 'Good', noisy: 'Noisy', lost: 'Lost' };

function setDrivingTarget(drivingTarget) {
  setControls({ drivingTarget, hasDrivingFailed: false });
}

export const DrivingSection = () => {
  const {
    drivingTarget,
    drivingSequence = '',
    drivingSpeedKmh = DEFAULT_DRIVING_SPEED_KMH,
    gpsSignal = 'good',
    hasDrivingFailed,
  } = useControls();

  return (
    <Section icon="steering" title="Driving">
      <label>
        Mission
        <input
          type="number"
          min="1"
          placeholder="Next planned"
          value={drivingSequence}
          onChange={event =>
            setControls({ drivingSequence: event.target.value })
          }
        />
      </label>
      <Select
        label="Speed"
        value={drivingSpeedKmh}
        options={SPEED_OPTIONS}
        onChange={value => setControls({ drivingSpeedKmh: Number(value) })}
      />
      <Select
        label="GPS signal"
        value={gpsSignal}
        options={GPS_SIGNALS}
        onChange={value => setControls({ gpsSignal: value })}
      />
      {['mission', 'depot'].map(target => (
        <button
          key={target}
          onClick={() =>
            setDrivingTarget(target === drivingTarget ? null : target)
          }
        >
          {target === drivingTarget ? 'Stop' : `Drive to the ${target}`}
        </button>
      ))}
      <p>
        {hasDrivingFailed
          ? 'No route from here. Sign in as a driver, check the mission number, and leave airplane mode.'
          : 'To see a recalculation, drive to the depot during guidance.'}
      </p>
    </Section>
  );
};
