import { useEffect, useState } from 'react';
import { type CaughtMail, fetchCaughtMail } from './caught-mail';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 3;

export function MailInbox() {
  const [messages, setMessages] = useState<CaughtMail[] | null>([]);

  useEffect(() => {
    const timer = setInterval(
      () =>
        fetchCaughtMail(location.origin).then(setMessages, () =>
          setMessages(null),
        ),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  if (messages === null) {
    return <p>The mail catcher is not answering.</p>;
  }
  if (messages.length === 0) {
    return <p>Verification and reset codes appear here.</p>;
  }
  return messages.slice(0, MAX_MESSAGE_COUNT).map(message => (
    <article key={message.id}>
      <strong>
        {message.to[0].address}: {message.subject}
      </strong>
      <pre>{message.text}</pre>
    </article>
  ));
}
