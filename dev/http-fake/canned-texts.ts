import { SAMPLE_MESSAGES } from './sample-messages';

export interface Translation {
  sourceLanguage: string;
  targetLanguage: string;
  text: string;
  output: string;
  formalOutput?: string;
}

const AROUND_7PM = {
  es: 'Sobre las 7 de la tarde',
  fr: 'Vers 7 heures du soir',
  de: 'Gegen 7 Uhr abends',
  ru: 'Около 7 вечера',
  ar: 'حوالي الساعة 7 مساءً',
  hi: 'शाम 7 बजे के आसपास',
  ko: '저녁 7시쯤',
};

export const TRANSLATIONS: readonly Translation[] = [
  ...SAMPLE_MESSAGES.flatMap(({ language, text, english }) => [
    { sourceLanguage: language, targetLanguage: 'en', text, output: english },
    {
      sourceLanguage: 'en',
      targetLanguage: language,
      text: english,
      output: text,
    },
  ]),
  ...Object.entries(AROUND_7PM).flatMap(([language, text]) => [
    {
      sourceLanguage: 'en',
      targetLanguage: language,
      text: 'Around 7pm',
      output: text,
    },
    {
      sourceLanguage: language,
      targetLanguage: 'en',
      text,
      output: 'Around 7 in the evening',
    },
  ]),
  {
    sourceLanguage: 'en',
    targetLanguage: 'es',
    text: 'On my way',
    output: 'Voy de camino',
  },
  {
    sourceLanguage: 'es',
    targetLanguage: 'en',
    text: 'Voy de camino',
    output: "I'm on my way",
  },
  {
    sourceLanguage: 'en',
    targetLanguage: 'es',
    text: 'How are you?',
    output: '¿Cómo estás?',
    formalOutput: '¿Cómo está usted?',
  },
  // Drops the number on purpose, to show the keyboard's missing-detail warning.
  {
    sourceLanguage: 'en',
    targetLanguage: 'es',
    text: 'The door code is 4821',
    output: 'Este es el código de la puerta',
  },
];

export const CORRECTIONS = [
  { language: 'en', text: 'i has went home', output: 'I went home' },
  { language: 'en', text: 'I went home', output: 'I went home' },
  {
    language: 'de',
    text: 'ich habe gestern nach hause gegangen',
    output: 'Ich bin gestern nach Hause gegangen.',
  },
];

export const REWRITES: {
  text: string;
  outputByTone: Record<string, string>;
}[] = [
  {
    text: 'hey so i was wondering if maybe you could send the invoice?',
    outputByTone: {
      professional:
        'Could you please send the invoice at your earliest convenience?',
      friendly: 'Hey! Would you mind sending over the invoice? Thanks so much!',
      friendlyFirm:
        'Hi! I do need the invoice, so please send it over. Thanks!',
      shortDirect: 'Please send the invoice.',
    },
  },
];

export const ANSWERS = [
  {
    text: 'Do people tip in Lisbon?',
    output: [
      'Tipping is **optional** in Lisbon, but welcome.',
      '',
      '- **Restaurants:** 5–10% for good service',
      '- **Cafés:** leave the small change',
      '- **Taxis:** round up to the next euro',
    ].join('\n'),
  },
];
