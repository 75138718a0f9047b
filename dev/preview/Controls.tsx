import { useState } from 'react';
import { useStore } from 'zustand';
import accounts from '../accounts.json';
import { SAMPLE_MESSAGES } from '../http-fake/sample-messages';
import { createSampleImage } from '../stand-ins/images';
import { Switch } from './control-inputs';
import { FaultControls } from './FaultControls';
import { MailInbox } from './MailInbox';
import { PhoneControls } from './PhoneControls';
import type { Preview } from './preview';

interface ControlsProps {
  preview: Preview;
}

function LoginControls({ preview: { core } }: ControlsProps) {
  const { account } = useStore(core.account.state);
  const [hasFailed, setHasFailed] = useState(false);

  async function signIn({ email, password }: (typeof accounts)[number]) {
    try {
      await core.account.signIn({ email, password });
      await core.account.refresh();
      setHasFailed(false);
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <section>
      <h2>Sign in as</h2>
      {accounts.map(login => (
        <button
          key={login.email}
          aria-pressed={account?.email === login.email}
          onClick={() => signIn(login)}
        >
          {login.email}
        </button>
      ))}
      {hasFailed && (
        <p>
          Sign-in failed. Is the phone offline, or the server still starting?
        </p>
      )}
    </section>
  );
}

function ClipboardControls({ preview }: ControlsProps) {
  const { clipboard, images } = preview.phone;
  const [isSensitive, setIsSensitive] = useState(false);

  function receiveAndCopy(text: string) {
    preview.addMessage({ direction: 'received', text });
    clipboard.copyText(text, { isSensitive });
  }

  return (
    <section>
      <h2>Receive and copy</h2>
      {SAMPLE_MESSAGES.map(({ text }) => (
        <button key={text} dir="auto" onClick={() => receiveAndCopy(text)}>
          {text}
        </button>
      ))}
      <button
        onClick={() =>
          clipboard.copyImage(createSampleImage(Date.now() % 360), {
            isSensitive,
          })
        }
      >
        An image
      </button>
      <Switch
        label="Mark as sensitive"
        isOn={isSensitive}
        onChange={setIsSensitive}
      />
      <button onClick={images.revokeFolderAccess}>
        Revoke the Screenshots folder
      </button>
    </section>
  );
}

export function Controls({ preview }: ControlsProps) {
  return (
    <aside
      className="controls"
      // Buttons leave the focus in the phone's text field.
      onMouseDown={event =>
        event.target instanceof HTMLButtonElement && event.preventDefault()
      }
    >
      <h1>Keyglot preview</h1>
      <ol>
        <li>Sign in as {accounts[0].email} below.</li>
        <li>
          Copy the Spanish message, tap the message field, then Translate in the
          toolbar.
        </li>
        <li>
          Type “Around 7pm” on the on-screen keys and tap the Translate button.
        </li>
      </ol>
      <LoginControls preview={preview} />
      <PhoneControls preview={preview} />
      <ClipboardControls preview={preview} />
      <FaultControls phone={preview.phone} />
      <section>
        <h2>Caught mail</h2>
        <MailInbox />
      </section>
    </aside>
  );
}
