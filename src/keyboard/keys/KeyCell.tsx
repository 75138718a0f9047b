import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { useKeyboard } from '../keyboard-context';
import { playKeyFeedback } from './key-feedback';
import { getSpokenLabel } from './key-labels';
import { getCellStyle, type KeyAppearance } from './key-styles';
import type { Key } from './key-types';
import { KeyCap } from './KeyCap';
import type { Keypad } from './keypad';

interface KeyCellProps {
  keyData: Key;
  rowCount: number;
  appearance: KeyAppearance;
}

/** A key that only draws; the grid handles its touches. */
export const KeyCell = memo(function KeyCellView({
  keyData,
  rowCount,
  appearance,
}: KeyCellProps) {
  const { touches } = useKeyboard();
  const isPressed = useStore(touches.pressedKeyIds, keyIds =>
    keyIds.includes(keyData.id),
  );
  return (
    <View testID={`key-${keyData.id}`} style={getCellStyle(keyData, rowCount)}>
      <KeyCap content={keyData} appearance={appearance} isPressed={isPressed} />
    </View>
  );
});

/** What a long press offers, as actions for the screen reader's menu. */
function listActions(keypad: Keypad, key: Key) {
  switch (key.kind) {
    case 'character':
      return keypad
        .getAlternates(key)
        .map(text => ({ label: text, run: () => keypad.typeText(text) }));
    case 'shift':
      return [{ label: t('keys.capsLock'), run: keypad.lockShift }];
    case 'globe':
      return [
        { label: t('keys.chooseKeyboard'), run: keypad.showKeyboardPicker },
      ];
    default:
      return [];
  }
}

/** A key that a screen reader can find and activate. */
export function AccessibleKeyCell({
  keyData,
  rowCount,
  appearance,
}: KeyCellProps) {
  const { core, keypad } = useKeyboard();
  const actions = listActions(keypad, keyData);
  return (
    <Pressable
      testID={`key-${keyData.id}`}
      role="button"
      aria-label={getSpokenLabel(
        keyData,
        appearance.shift,
        appearance.enterAction,
      )}
      accessibilityActions={actions.map(({ label }) => ({
        name: label,
        label,
      }))}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        actions.find(({ label }) => label === actionName)?.run()
      }
      onPress={() => {
        keypad.pressKey(keyData);
        playKeyFeedback(core, keyData.kind);
      }}
      style={getCellStyle(keyData, rowCount)}
    >
      {({ pressed }) => (
        <KeyCap content={keyData} appearance={appearance} isPressed={pressed} />
      )}
    </Pressable>
  );
}
