import type { TypingLanguageCode } from '../src/languages/language-table';
import { expect, test } from './support/fixtures';
import type { PhoneDriver } from './support/phone-driver';

async function openChatIn(
  phone: PhoneDriver,
  ...typingLanguages: TypingLanguageCode[]
) {
  await phone.updateSettings({ typingLanguages });
  await phone.openChat();
}

test.describe('a reply typed with the on-screen keys', () => {
  test('in Spanish gets its accents restored', async ({ phone, keyboard }) => {
    await openChatIn(phone, 'es');

    await keyboard.type('Llego manana y tambien el niño ');

    await expect(phone.messageField).toHaveValue(
      'Llego mañana y también el niño ',
    );
  });

  test('in Russian has its slip corrected', async ({ phone, keyboard }) => {
    await openChatIn(phone, 'ru');

    await keyboard.type('Спасмбо, буду завтра ');

    await expect(phone.messageField).toHaveValue('Спасибо, буду завтра ');
  });

  test('in Arabic takes a hamza from a long press', async ({
    phone,
    keyboard,
  }) => {
    await openChatIn(phone, 'ar');

    await keyboard.longPress(
      keyboard.getKey('ا'),
      keyboard.root.getByTestId('choice-أ'),
    );
    await keyboard.type('نا في الطريق، شكرا');

    await expect(phone.messageField).toHaveValue('أنا في الطريق، شكرا');
  });

  test('in Hindi takes letters from the shift layer', async ({
    phone,
    keyboard,
  }) => {
    await openChatIn(phone, 'hi');

    await keyboard.type('मैं कल ');
    await keyboard.pressKey('shift');
    await keyboard.pressKey('ग');
    await keyboard.type('र पर मिलता हूं।');

    await expect(phone.messageField).toHaveValue('मैं कल घर पर मिलता हूं।');
  });

  test('in Korean is composed into syllables', async ({ phone, keyboard }) => {
    await openChatIn(phone, 'ko');

    await keyboard.type('ㄴㅐㅇㅣㄹ ㅂㅗㅏㅇㅛ');

    await expect(phone.messageField).toHaveValue('내일 봐요');
  });

  test('in Vietnamese is composed with Telex', async ({ phone, keyboard }) => {
    await openChatIn(phone, 'vi');

    await keyboard.type('Camr own banj nhieeuf ');

    await expect(phone.messageField).toHaveValue('Cảm ơn bạn nhiều ');
  });

  test('in Russian is translated', async ({ phone, keyboard }) => {
    await phone.signIn();
    await phone.updateLanguagePair({
      myLang: 'ru',
      theirLang: 'en',
      translationModeOn: true,
    });
    await openChatIn(phone, 'ru');
    await keyboard.type('Около 7 вечера');

    await keyboard.getButton('Translate reply').click();

    await expect(phone.messageField).toHaveValue('Around 7 in the evening');
  });
});

test('backspace removes one Korean jamo', async ({ phone, keyboard }) => {
  await openChatIn(phone, 'ko');
  await keyboard.type('ㅇㅏㄴㄴㅕㅇ');

  await keyboard.pressKey('backspace');

  await expect(phone.messageField).toHaveValue('안녀');
});

test('backspace removes one Hindi vowel sign', async ({ phone, keyboard }) => {
  await openChatIn(phone, 'hi');
  await keyboard.type('पानी');

  await keyboard.pressKey('backspace');

  await expect(phone.messageField).toHaveValue('पान');
});

test('a Greek word gets its accent and final sigma', async ({
  phone,
  keyboard,
}) => {
  await openChatIn(phone, 'el');

  await keyboard.type('Ο ανθρωποσ ');

  await expect(phone.messageField).toHaveValue('Ο άνθρωπος ');
});

test('a Russian word is completed from the strip', async ({
  phone,
  keyboard,
}) => {
  await openChatIn(phone, 'ru');
  await keyboard.type('Здравс');

  await keyboard.getButton('Здравствуйте').click();

  await expect(phone.messageField).toHaveValue('Здравствуйте ');
});

test('words of two languages with one script are both left alone', async ({
  phone,
  keyboard,
}) => {
  await openChatIn(phone, 'en', 'es');

  await keyboard.type('See you luego en casa with them ');

  await expect(phone.messageField).toHaveValue(
    'See you luego en casa with them ',
  );
});

test('the globe key switches to the next language', async ({
  phone,
  keyboard,
}) => {
  await openChatIn(phone, 'en', 'ru', 'ar');

  await keyboard.pressKey('globe');

  await expect(keyboard.getKey('space')).toHaveText('Русский');
  await expect(keyboard.getKey('ж')).toBeVisible();
});

test('the globe key returns from the last language to the first', async ({
  phone,
  keyboard,
}) => {
  await phone.updateSettings({ lastTypingLanguage: 'ar' });
  await openChatIn(phone, 'en', 'ru', 'ar');

  await keyboard.pressKey('globe');

  await expect(keyboard.getKey('space')).toHaveText('English');
});
