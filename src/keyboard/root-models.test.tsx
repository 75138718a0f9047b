import { act, render, screen } from '@testing-library/react-native';
import { buildAiResult } from '../../dev/testing/api-fixtures';
import { startTestApp } from '../../dev/testing/test-phone';
import { KeyboardRoot } from './KeyboardRoot';

test('translates a copied message once after the root is remounted', async () => {
  const { phone, core, signIn } = await startTestApp();
  await signIn();
  core.languagePair.update({ theirLang: 'es', translationModeOn: true });
  phone.api.respond('POST /ai', { body: buildAiResult({ output: 'Hello' }) });
  phone.focusField();
  await render(<KeyboardRoot core={core} />);
  await screen.unmount();
  await render(<KeyboardRoot core={core} />);

  await act(() => phone.clipboard.copyText('Hasta mañana'));
  await screen.findByText('Hello');

  expect(phone.api.getRequestBodies('POST /ai')).toHaveLength(1);
});
