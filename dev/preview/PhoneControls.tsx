import { useStore } from 'zustand';
import { Select, Switch } from './control-inputs';
import type { PhoneApp, Preview } from './preview';

const APP_LABELS: Record<PhoneApp, string> = {
  chat: 'Chat',
  fields: 'Field types',
  companion: 'Keyglot app',
};
const SCREEN_LABELS = {
  phone: 'Phone',
  small: '320 dp phone',
  landscape: 'Landscape',
  tablet: 'Tablet',
};

function resetPhone() {
  localStorage.clear();
  location.reload();
}

interface PhoneControlsProps {
  preview: Preview;
}

export function PhoneControls({ preview }: PhoneControlsProps) {
  const { phone, state } = preview;
  const { frontApp, screenSize, fontScale } = useStore(state);
  const { isKeyboardEnabled, isKeyboardSelected } = useStore(phone.system);
  const isOnline = useStore(phone.isOnline);
  const isScreenReaderEnabled = useStore(phone.isScreenReaderEnabled);

  return (
    <>
      <section>
        <h2>Open</h2>
        {(Object.keys(APP_LABELS) as PhoneApp[]).map(app => (
          <button
            key={app}
            aria-pressed={app === frontApp}
            onClick={() => preview.openApp(app)}
          >
            {APP_LABELS[app]}
          </button>
        ))}
      </section>
      <section>
        <h2>Phone</h2>
        <Switch
          label="Airplane mode"
          isOn={!isOnline}
          onChange={isOn => phone.isOnline.setState(!isOn)}
        />
        <Switch
          label="Keyboard enabled"
          isOn={isKeyboardEnabled}
          onChange={isOn => phone.system.setState({ isKeyboardEnabled: isOn })}
        />
        <Switch
          label="Keyboard selected"
          isOn={isKeyboardSelected}
          onChange={isOn => phone.system.setState({ isKeyboardSelected: isOn })}
        />
        <Switch
          label="TalkBack"
          isOn={isScreenReaderEnabled}
          onChange={isOn => phone.isScreenReaderEnabled.setState(isOn)}
        />
        <Switch
          label="200% font size"
          isOn={fontScale > 1}
          onChange={isOn => state.setState({ fontScale: isOn ? 2 : 1 })}
        />
        <Select
          label="Screen"
          options={SCREEN_LABELS}
          value={screenSize}
          onChange={value => state.setState({ screenSize: value })}
        />
        <button onClick={preview.hideKeyboard}>Hide the keyboard</button>
        <button onClick={resetPhone}>Erase the phone</button>
      </section>
    </>
  );
}
