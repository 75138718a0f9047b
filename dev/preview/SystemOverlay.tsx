import { useStore } from 'zustand';
import type { Phone } from '../stand-ins/phone';

interface SystemOverlayProps {
  phone: Phone;
}

/** Android's keyboard settings and keyboard picker. */
export function SystemOverlay({ phone: { system } }: SystemOverlayProps) {
  const { overlay, isKeyboardEnabled } = useStore(system);
  const selectKeyboard = (isKeyboardSelected: boolean) =>
    system.setState({ isKeyboardSelected, overlay: null });

  if (overlay === null) {
    return null;
  }
  return (
    <div className="system-overlay">
      {overlay === 'keyboardSettings' ? (
        <div role="dialog" aria-label="Manage keyboards">
          <h2>Manage keyboards</h2>
          <label>
            Keyglot
            <input
              type="checkbox"
              checked={isKeyboardEnabled}
              onChange={event =>
                system.setState({ isKeyboardEnabled: event.target.checked })
              }
            />
          </label>
          <button onClick={() => system.setState({ overlay: null })}>
            Back
          </button>
        </div>
      ) : (
        <div role="dialog" aria-label="Choose input method">
          <h2>Choose input method</h2>
          <button onClick={() => selectKeyboard(false)}>
            Built-in keyboard
          </button>
          {isKeyboardEnabled && (
            <button onClick={() => selectKeyboard(true)}>Keyglot</button>
          )}
        </div>
      )}
    </div>
  );
}
