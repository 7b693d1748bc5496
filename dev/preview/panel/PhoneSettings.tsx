import type { ReactElement } from 'react';

import type { FakePermission } from '../../fakes/fakePermission';
import type { PreviewPhone } from '../previewPhone';
import { Choice } from './Choice';

const PERMISSION_OPTIONS = { undetermined: 'Not asked', granted: 'Allowed', denied: 'Denied' };

/** What a user changes outside the app. */
export function PhoneSettings({ phone }: { phone: PreviewPhone }): ReactElement {
  const { appLifecycle, biometrics, network, power } = phone;

  function renderPermission(label: string, permission: FakePermission, canBeLimited: boolean): ReactElement {
    return (
      <Choice
        label={label}
        options={canBeLimited ? { ...PERMISSION_OPTIONS, limited: 'Limited' } : PERMISSION_OPTIONS}
        value={permission.status}
        onChange={(status) => {
          // On a phone, the user leaves the app for the system settings.
          appLifecycle.setState('background');
          permission.status = status;
          appLifecycle.setState('active');
        }}
      />
    );
  }

  return (
    <>
      <Choice
        label="Network"
        options={{ wifi: 'Wi-Fi', cellular: 'Cellular', none: 'Offline' }}
        value={network.connectionType}
        onChange={(connectionType) => network.setConnectionType(connectionType)}
      />
      <Choice
        label="Power"
        options={{ battery: 'On battery', charging: 'Charging' }}
        value={power.isPluggedIn ? 'charging' : 'battery'}
        onChange={(value) => power.setCharging(value === 'charging')}
      />
      <Choice
        label="Biometrics"
        options={{ owner: 'Recognised', stranger: 'Not recognised' }}
        value={biometrics.isRecognized ? 'owner' : 'stranger'}
        onChange={(value) => Object.assign(biometrics, { isRecognized: value === 'owner' })}
      />
      {renderPermission('Access to photos', phone.mediaLibrary.permission, true)}
      {renderPermission('Access to contacts', phone.contacts.permission, true)}
      {renderPermission('Access to calendars', phone.calendars.permission, false)}
    </>
  );
}
