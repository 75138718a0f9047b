export interface SampleMessage {
  language: string;
  text: string;
  english: string;
}

/** Incoming chat messages that the fake can translate to English. Model-labelled. */
export const SAMPLE_MESSAGES: readonly SampleMessage[] = [
  {
    language: 'es',
    text: '¿A qué hora llegas?',
    english: 'What time are you arriving?',
  },
  {
    language: 'es',
    text: '¿Puedes ayudarme mañana?',
    english: 'Can you help me tomorrow?',
  },
  {
    language: 'fr',
    text: 'On se retrouve devant la gare ?',
    english: 'Shall we meet in front of the station?',
  },
  {
    language: 'de',
    text: 'Der Schlüssel liegt unter der Fußmatte.',
    english: 'The key is under the doormat.',
  },
  {
    language: 'ru',
    text: 'Во сколько ты приедешь?',
    english: 'What time will you get here?',
  },
  {
    language: 'ar',
    text: 'هل وصلت إلى الفندق؟',
    english: 'Have you arrived at the hotel?',
  },
  {
    language: 'hi',
    text: 'क्या तुम आज रात खाने पर आ रहे हो?',
    english: 'Are you coming to dinner tonight?',
  },
  {
    language: 'ko',
    text: '내일 몇 시에 만날까요?',
    english: 'What time shall we meet tomorrow?',
  },
];
