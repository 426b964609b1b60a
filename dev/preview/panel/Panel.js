import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import { setControls } from '../previewControls';
import { CameraSection } from './CameraSection';
import { DeviceEventsSection } from './DeviceEventsSection';
import { DrivingSection } from './DrivingSection';
import { FleetSection } from './FleetSection';
import { LoginsSection } from './LoginsSection';
import { NetworkSection } from './NetworkSection';
import { Checkbox, Select, useControls } from './panelInputs';
import { PermissionsSection } from './PermissionsSection';

const SCREEN_SIZES = {
  '390x844': '390 × 844',
  '320x568': '320 × 568',
  '430x932': '430 × 932',
};

const Panel = () => {
  const { language, isBackgrounded } = useControls();
  const [colorScheme, setColorScheme] = useState('light dark');
  const [screenSize, setScreenSize] = useState('390x844');
  const [width, height] = screenSize.split('x');

  return (
    <>
      <iframe
        key={language}
        title="Jalon"
        src={`/app.html${location.search}`}
        allow="camera; microphone"
        width={width}
        height={height}
        style={{ colorScheme }}
      />
      <aside>
        <LoginsSection />
        <NetworkSection />
        <CameraSection />
        <DrivingSection />
        <FleetSection />
        <section>
          <h2>Phone</h2>
          <Select
            label="Language"
            value={language}
            options={{ en: 'English', fr: 'Français' }}
            onChange={value => setControls({ language: value })}
          />
          <Select
            label="Theme"
            value={colorScheme}
            options={{ 'light dark': 'System', light: 'Light', dark: 'Dark' }}
            onChange={setColorScheme}
          />
          <Select
            label="Screen"
            value={screenSize}
            options={SCREEN_SIZES}
            onChange={setScreenSize}
          />
          <Checkbox
            label="App in the background"
            isChecked={isBackgrounded}
            onChange={value => setControls({ isBackgrounded: value })}
          />
        </section>
        <PermissionsSection />
        <DeviceEventsSection />
      </aside>
    </>
  );
};

createRoot(document.getElementById('root')).render(<Panel />);
