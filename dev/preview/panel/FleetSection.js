import { useEffect, useState } from 'react';
import { Checkbox } from './panelInputs';
import { Section } from './Section';

/** Returns `{ isMoving }`, or null from a server that has no seeded fleet. */
async function requestSimulation(options) {
  const response = await fetch('/fleet-simulation', options);
  return response.ok ? response.json() : null;
}

export const FleetSection = () => {
  const [simulation, setSimulation] = useState(null);

  const setIsMoving = isMoving =>
    requestSimulation({
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ isMoving }),
    }).then(setSimulation);

  useEffect(() => {
    requestSimulation().then(setSimulation);
  }, []);

  if (!simulation) {
    return null;
  }
  return (
    <Section icon="truck-outline" title="Fleet">
      <Checkbox
        label="Other drivers move"
        isChecked={simulation.isMoving}
        onChange={setIsMoving}
      />
      <p>
        They drive to their missions and complete them with proofs. Sign in as
        the fleet manager to follow them.
      </p>
    </Section>
  );
};
