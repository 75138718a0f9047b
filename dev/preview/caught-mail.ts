export interface CaughtMail {
  id: string;
  subject: string;
  text: string;
  to: { address: string }[];
  time: string;
}

/** The mail catcher's messages, newest first. */
export async function fetchCaughtMail(
  previewUrl: string,
): Promise<CaughtMail[]> {
  const response = await fetch(`${previewUrl}/mail/api/email`);
  const messages: CaughtMail[] = await response.json();
  return messages.sort((left, right) => right.time.localeCompare(left.time));
}
