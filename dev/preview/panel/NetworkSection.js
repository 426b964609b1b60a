import { setControls } from '../previewControls';
import { Checkbox, Select, useControls } from './panelInputs';
import { Section } from './Section';

const BACKEND_FAULTS = {
  none: 'None',
  unreachable: 'Unreachable',
  noAnswer: 'No answer',
  captivePortal: 'Captive portal',
  http500: 'HTTP 500',
};

export const NetworkSection = () => {
  const { isAirplaneMode, backendFault } = useControls();
  return (
    <Section icon="signal-cellular-2" title="Network">
      <Checkbox
        label="Airplane mode"
        isChecked={isAirplaneMode}
        onChange={value => setControls({ isAirplaneMode: value })}
      />
      <Select
        label="Backend fault"
        value={backendFault}
        options={BACKEND_FAULTS}
        onChange={value => setControls({ backendFault: value })}
      />
    </Section>
  );
};
