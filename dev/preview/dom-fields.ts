import { FIELD_TYPES, type FieldType } from '../stand-ins/field-types';
import type { HostField } from '../stand-ins/host-editor';
import type { Preview } from './preview';

type FieldElement = HTMLInputElement | HTMLTextAreaElement;

const FIELD_TYPES_BY_INPUT_MODE: Record<string, FieldType | undefined> = {
  email: 'email',
  numeric: 'number',
  search: 'search',
};

function isFieldElement(target: EventTarget | null): target is FieldElement {
  return (
    target instanceof HTMLElement &&
    target.matches('textarea, input:not([type="checkbox"])')
  );
}

/** The preview's own fields name their type; the companion's are read from their attributes. */
function getFieldType(element: FieldElement): FieldType {
  if (element.dataset.fieldType) {
    return element.dataset.fieldType as FieldType;
  }
  if (element.type === 'password') {
    return 'password';
  }
  if (element.autocomplete.endsWith('-password')) {
    return 'visiblePassword';
  }
  if (element.getAttribute('autocorrect') === 'off' && !element.inputMode) {
    return 'noSuggestions';
  }
  return (
    FIELD_TYPES_BY_INPUT_MODE[element.inputMode] ??
    (element.type === 'textarea' ? 'chat' : 'text')
  );
}

function createDomField(element: FieldElement, preview: Preview): HostField {
  const type = getFieldType(element);
  // React ignores an `input` event when `value` was assigned through the element itself.
  const setValue = Object.getOwnPropertyDescriptor(
    Object.getPrototypeOf(element),
    'value',
  )!.set!;
  return {
    attributes: FIELD_TYPES[type],
    reportsText: type !== 'terminal',
    contentMimeTypes: 'acceptsImages' in element.dataset ? ['image/*'] : [],
    getContent: () => ({
      text: element.value,
      // An e-mail input exposes no selection.
      start: element.selectionStart ?? element.value.length,
      end: element.selectionEnd ?? element.value.length,
    }),
    setContent({ text, start, end }) {
      setValue.call(element, text);
      if (element.selectionStart !== null) {
        element.setSelectionRange(start, end);
      }
      element.dispatchEvent(new Event('input', { bubbles: true }));
    },
    onAction: () =>
      element.dispatchEvent(
        new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
      ),
    onImage: imageUri => preview.addMessage({ direction: 'sent', imageUri }),
  };
}

/** Binds the keyboard to whichever text field in `appArea` has focus. Returns the cleanup. */
export function connectDomFields(
  appArea: HTMLElement,
  preview: Preview,
): () => void {
  const { editor, keyboardWindow, system } = preview.phone;
  let boundElement: FieldElement | null = null;

  function showKeyboard({ target }: Event): void {
    const { isKeyboardEnabled, isKeyboardSelected } = system.getState();
    if (!isFieldElement(target) || !isKeyboardEnabled || !isKeyboardSelected) {
      return;
    }
    if (target !== boundElement || editor.service.info.getState() === null) {
      boundElement = target;
      editor.bindField(createDomField(target, preview));
    }
    if (!keyboardWindow.getState().isVisible) {
      keyboardWindow.setState({ isVisible: true });
    }
  }

  function leaveHiddenField(): void {
    if (boundElement && !boundElement.checkVisibility()) {
      boundElement = null;
      preview.leaveField();
    }
  }

  const abortController = new AbortController();
  const options = { signal: abortController.signal, capture: true };
  appArea.addEventListener('focusin', showKeyboard, options);
  appArea.addEventListener('click', showKeyboard, options);
  appArea.addEventListener('input', editor.reportSelection, options);
  document.addEventListener('selectionchange', editor.reportSelection, options);
  const observer = new MutationObserver(leaveHiddenField);
  observer.observe(appArea, {
    childList: true,
    subtree: true,
    attributes: true,
  });
  // Android's ScrollView keeps the focused field in view when the keyboard shrinks it.
  const resizeObserver = new ResizeObserver(() => {
    if (boundElement === document.activeElement) {
      boundElement?.scrollIntoView({ block: 'nearest' });
    }
  });
  resizeObserver.observe(appArea);

  return () => {
    resizeObserver.disconnect();
    abortController.abort();
    observer.disconnect();
  };
}
