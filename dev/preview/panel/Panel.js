import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { CameraSection } from './CameraSection';
import { DeviceEventsSection } from './DeviceEventsSection';
import { applyDisplaySettings } from './displaySettings';
import { DrivingSection } from './DrivingSection';
import { FleetSection } from './FleetSection';
import { LoginsSection } from './LoginsSection';
import { NetworkSection } from './NetworkSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneFrame } from './PhoneFrame';
import { PhoneSection } from './PhoneSection';
import { Glyph } from './Section';
import { isPhoneSelected } from './testSignIn';

const Panel = () => {
  // Only a phone-sized window uses this state: there, the panel covers the app.
  const [isOpen, setIsOpen] = useState(!isPhoneSelected);

  return (
    <>
      <PhoneFrame />
      <button
        className="panel-toggle"
        aria-expanded={isOpen}
        onClick={() => setIsOpen(!isOpen)}
      >
        <Glyph name={isOpen ? 'cellphone' : 'tune-variant'} />
        {isOpen ? 'Show the app' : 'Logins and controls'}
      </button>
      <div className="panel">
        <header>
          <div className="brand">
            <img src="/logo.svg" alt="" />
            <div>
              <h1>Jalon</h1>
              <p>Your route, with or without signal.</p>
            </div>
          </div>
          <LoginsSection />
        </header>
        <aside aria-label="Simulation controls">
          <PhoneSection />
          <NetworkSection />
          <CameraSection />
          <DrivingSection />
          <FleetSection />
          <PermissionsSection />
          <DeviceEventsSection />
        </aside>
      </div>
    </>
  );
};

applyDisplaySettings();
createRoot(document.getElementById('root')).render(<Panel />);
