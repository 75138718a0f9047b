import { nativeModules } from '../../dev/testing/native-modules';
import {
  createDatabaseService,
  createDictionaryService,
  createPreferenceService,
  createSecretService,
} from './storage';

const {
  KeyglotDatabase,
  KeyglotDictionary,
  RNAsyncStorage,
  RNKeychainManager,
} = nativeModules;

describe('preferences', () => {
  test('reads from the database that earlier releases wrote', async () => {
    RNAsyncStorage.getValues.mockResolvedValue([
      { key: 'settings', value: '{}' },
    ]);

    const value = await createPreferenceService().getItem('settings');

    expect(value).toBe('{}');
    expect(RNAsyncStorage.getValues).toHaveBeenCalledWith('preferences', [
      'settings',
    ]);
  });
});

describe('secrets', () => {
  test('returns a stored secret', async () => {
    RNKeychainManager.getGenericPasswordForOptions.mockResolvedValue({
      password: 'token',
    });

    await expect(createSecretService().getSecret('session')).resolves.toBe(
      'token',
    );
  });

  test('returns null for a secret that does not exist', async () => {
    await expect(
      createSecretService().getSecret('session'),
    ).resolves.toBeNull();
  });

  test('rejects while the Keystore is unavailable', async () => {
    RNKeychainManager.getGenericPasswordForOptions.mockRejectedValue(
      new Error('locked'),
    );

    await expect(
      createSecretService().getSecret('clipboardKey'),
    ).rejects.toThrow('locked');
  });

  test('stores a secret in its own entry, readable without a biometric prompt', async () => {
    await createSecretService().setSecret('clipboardKey', 'key');

    expect(RNKeychainManager.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        service: 'clipboardKey',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      'clipboardKey',
      'key',
    );
  });

  test('removes only the named secret', async () => {
    await createSecretService().removeSecret('session');

    expect(RNKeychainManager.resetGenericPasswordForOptions.mock.calls).toEqual(
      [[{ service: 'session' }]],
    );
  });
});

describe('database', () => {
  test('parses the rows of a query', async () => {
    KeyglotDatabase.query.mockResolvedValue(
      '[{"term":"café","count":2,"source":null}]',
    );

    const rows = await createDatabaseService().query({ name: 'select' });

    expect(rows).toEqual([{ term: 'café', count: 2, source: null }]);
  });

  test('sends a transaction in one call, with a parameter list for each statement', async () => {
    await createDatabaseService().execute([
      { name: 'delete' },
      { name: 'insert', parameters: ['a', 1, null] },
    ]);

    expect(KeyglotDatabase.execute.mock.calls).toEqual([
      [
        [
          { name: 'delete', parameters: [] },
          { name: 'insert', parameters: ['a', 1, null] },
        ],
      ],
    ]);
  });
});

describe('dictionaries', () => {
  test('takes the buffer of the loaded handle', async () => {
    const buffer = new ArrayBuffer(8);
    KeyglotDictionary.load.mockResolvedValue(7);
    KeyglotDictionary.takeBuffer.mockReturnValue(buffer);

    await expect(createDictionaryService().load('en')).resolves.toBe(buffer);
    expect(KeyglotDictionary.takeBuffer).toHaveBeenCalledWith(7);
  });

  test('returns null for a language without a dictionary', async () => {
    await expect(createDictionaryService().load('ja')).resolves.toBeNull();
  });
});
