import startCase from 'lodash/startCase';
import { setControls } from '../previewControls';
import { Checkbox, useControls } from './panelInputs';
import { Section } from './Section';

const SYSTEM_SETTINGS_VISIT_MS = 200;

export const PermissionsSection = () => {
  const { permissions } = useControls();

  // On a phone, a permission changes in the system settings, while the app is in the background.
  const setPermission = (permissionName, isGranted) => {
    setControls({
      isBackgrounded: true,
      permissions: {
        ...permissions,
        [permissionName]: isGranted ? 'granted' : 'denied',
      },
    });
    setTimeout(
      () => setControls({ isBackgrounded: false }),
      SYSTEM_SETTINGS_VISIT_MS,
    );
  };

  return (
    <Section icon="shield-check-outline" title="Permissions">
      {Object.entries(permissions).map(([permissionName, status]) => (
        <Checkbox
          key={permissionName}
          label={startCase(permissionName)}
          isChecked={status === 'granted'}
          onChange={isGranted => setPermission(permissionName, isGranted)}
        />
      ))}
    </Section>
  );
};
