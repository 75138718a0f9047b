import '../global.css';
import './preview/fonts.css';
import './preview/phone.css';
import './preview/controls.css';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { createCore } from '../src/core/core';
import { createBrowserPhone } from './preview/browser-phone';
import { Controls } from './preview/Controls';
import { PhoneFrame } from './preview/PhoneFrame';
import { createPreview } from './preview/preview';

// Detaches inactive tabs, which is the default on Android only.
enableScreens();

async function startPreview(): Promise<void> {
  const phone = await createBrowserPhone();
  const preview = createPreview(phone, createCore(phone.services));
  window.preview = preview;
  createRoot(document.getElementById('root')!).render(
    <>
      <PhoneFrame preview={preview} />
      <Controls preview={preview} />
    </>,
  );
}

startPreview();
