import { setControls } from '../previewControls';
import { applyDisplaySettings } from './displaySettings';
import { Checkbox, SegmentedControl, useControls } from './panelInputs';
import { Section } from './Section';

const SCREEN_SIZES = { '320x568': '320', '390x844': '390', '430x932': '430' };

export const PhoneSection = () => {
  const controls = useControls();
  return (
    <Section icon="cellphone" title="Phone">
      <SegmentedControl
        label="Language"
        value={controls.language}
        options={{ en: 'English', fr: 'Français' }}
        onChange={language => applyDisplaySettings({ language })}
      />
      <SegmentedControl
        label="Theme"
        value={controls.colorScheme}
        options={{ 'light dark': 'System', light: 'Light', dark: 'Dark' }}
        onChange={colorScheme => applyDisplaySettings({ colorScheme })}
      />
      <SegmentedControl
        label="Width"
        value={controls.screenSize}
        options={SCREEN_SIZES}
        onChange={screenSize => applyDisplaySettings({ screenSize })}
      />
      <Checkbox
        label="App in the background"
        isChecked={controls.isBackgrounded}
        onChange={isBackgrounded => setControls({ isBackgrounded })}
      />
    </Section>
  );
};
