import Copy from 'lucide-react-native/icons/copy';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef } from 'react';
import { useStore } from 'zustand';
import type { Preview } from './preview';

interface ChatAppProps {
  preview: Preview;
}

/** Somebody else's messaging app. */
export function ChatApp({ preview }: ChatAppProps) {
  const messages = useStore(preview.state, state => state.messages);
  const fieldRef = useRef<HTMLTextAreaElement>(null);

  function sendMessage() {
    const field = fieldRef.current!;
    if (field.value.trim() !== '') {
      preview.addMessage({ direction: 'sent', text: field.value });
      field.value = '';
      preview.phone.editor.reportSelection();
    }
  }

  return (
    <div
      className="chat"
      onMouseDown={event =>
        event.target !== fieldRef.current && event.preventDefault()
      }
    >
      <div className="messages">
        <ul>
          {messages.map(({ direction, text, imageUri }, index) => (
            <li key={index} className={direction}>
              <div
                className="bubble"
                dir="auto"
                data-testid={`${direction}-message`}
              >
                {text ?? <img src={imageUri} alt="Pasted" />}
              </div>
              {text && direction === 'received' && (
                <button
                  aria-label={`Copy message: ${text}`}
                  onClick={() => preview.phone.clipboard.copyText(text)}
                >
                  <Copy size={16} color="#5b6070" />
                </button>
              )}
            </li>
          ))}
        </ul>
      </div>
      <div className="composer">
        <textarea
          ref={fieldRef}
          aria-label="Message"
          placeholder="Message"
          dir="auto"
          spellCheck={false}
          data-field-type="chat"
          data-accepts-images
        />
        <button aria-label="Send message" onClick={sendMessage}>
          <SendHorizontal size={24} color="#2f62f0" />
        </button>
      </div>
    </div>
  );
}
