import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { App } from '../../App';
import { KeyboardRoot } from '../../src/keyboard/KeyboardRoot';
import { PALETTES } from '../../src/theme/palettes';
import { ChatApp } from './ChatApp';
import { connectDomFields } from './dom-fields';
import { FieldsApp } from './FieldsApp';
import { replayMouseAsTouch } from './mouse-touches';
import {
  NAVIGATION_BAR_HEIGHT,
  type Preview,
  SCREEN_SIZES,
  STATUS_BAR_HEIGHT,
} from './preview';
import { preventRetargetedClick } from './retargeted-click';
import { SystemOverlay } from './SystemOverlay';

const HOST_APP_COLOR = '#f7f7f9';

interface PhoneFrameProps {
  preview: Preview;
}

export function PhoneFrame({ preview }: PhoneFrameProps) {
  const { phone, core } = preview;
  const { frontApp, screenSize, fontScale } = useStore(preview.state);
  const { keyboardHeight, keyboardColor } = useStore(phone.system);
  const { isVisible } = useStore(phone.keyboardWindow);
  const palette = useStore(core.settings, settings => PALETTES[settings.theme]);
  const appAreaRef = useRef<HTMLDivElement>(null);
  useEffect(() => connectDomFields(appAreaRef.current!, preview), [preview]);

  const isCompanion = frontApp === 'companion';
  const frameStyle = {
    ...SCREEN_SIZES[screenSize],
    background: isCompanion ? palette.background : HOST_APP_COLOR,
    '--font-scale': fontScale,
    '--tab-bar-color': palette.card,
  };

  return (
    <main className="phone" data-testid="phone" style={frameStyle}>
      <div style={{ height: STATUS_BAR_HEIGHT }} />
      <div className="app-area" data-testid="app" ref={appAreaRef}>
        {frontApp === 'chat' && <ChatApp preview={preview} />}
        {frontApp === 'fields' && <FieldsApp />}
        {isCompanion && (
          <div className="companion">
            <App core={core} />
          </div>
        )}
      </div>
      <div
        className={
          isVisible ? 'keyboard-window' : 'keyboard-window hidden-window'
        }
        style={{ height: keyboardHeight }}
        // The keyboard window never takes focus from the host's field.
        onMouseDown={event => event.preventDefault()}
        onContextMenu={event => event.preventDefault()}
        onTouchEndCapture={event => preventRetargetedClick(event.nativeEvent)}
        onPointerDown={event => replayMouseAsTouch(event.nativeEvent)}
      >
        <KeyboardRoot core={core} />
      </div>
      <div
        className="navigation-bar"
        style={{
          height: NAVIGATION_BAR_HEIGHT,
          background: isVisible ? keyboardColor : undefined,
        }}
      />
      <SystemOverlay phone={phone} />
    </main>
  );
}
