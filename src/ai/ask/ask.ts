import { createStore } from 'zustand/vanilla';
import { createTextBuffer } from '../../editor/text-buffer';
import type { AiDependencies } from '../dependencies';
import { createRequestFlow } from '../request-flow';
import {
  countCodePoints,
  MAX_REQUEST_LENGTH,
  truncateToLimit,
} from '../text-limit';
import { formatPlainText } from './plain-text';

export interface Answer {
  /** The question as the user left it in the buffer. */
  question: string;
  isTruncated: boolean;
  markdown: string;
  plainText: string;
}

/** Answers a typed or pasted question. The answer leaves the panel only when the user chooses. */
export function createAsk({ core, editor, access }: AiDependencies) {
  const flow = createRequestFlow<Answer>(access);
  const question = createTextBuffer({ kind: 'prose', onSubmit: submit });
  const isTruncated = createStore(() => false);

  async function submit(): Promise<void> {
    const { text } = question.state.getState();
    const limited = truncateToLimit(text.trim());
    if (limited.text === '' || flow.state.getState().isLoading) {
      return;
    }
    if (limited.isTruncated) {
      isTruncated.setState(true);
    }
    editor.focusBuffer(null);
    flow.reset();
    await flow.run(async send => {
      const { output } = await send({ feature: 'ask', text: limited.text });
      return {
        question: text,
        isTruncated: isTruncated.getState(),
        markdown: output,
        plainText: formatPlainText(output),
      };
    });
  }

  function edit(): void {
    flow.cancel();
    editor.focusBuffer(question);
  }

  question.state.subscribe(({ text }) => {
    if (text === '') {
      isTruncated.setState(false);
    }
  });

  return {
    state: flow.state,
    question,
    isTruncated,
    submit,
    edit,

    /** The question, its request and its answer survive a visit to another panel. */
    open(): void {
      const { isLoading, result } = flow.state.getState();
      if (!isLoading && result?.question !== question.state.getState().text) {
        edit();
      }
    },

    /** Returns to the answer and to the question that it belongs to. */
    cancelEditing(): void {
      const { result } = flow.state.getState();
      if (result !== null) {
        question.setText(result.question);
        isTruncated.setState(result.isTruncated);
        editor.focusBuffer(null);
      }
    },

    /** Inserts as much of the copied text as fits at the question's caret. */
    paste(): void {
      const { text, cursor } = question.state.getState();
      const pasted = truncateToLimit(
        core.clipboard.copiedText.getState()?.text.trim() ?? '',
        Math.max(0, MAX_REQUEST_LENGTH - countCodePoints(text)),
      );
      question.state.setState({
        text: text.slice(0, cursor) + pasted.text + text.slice(cursor),
        cursor: cursor + pasted.text.length,
      });
      isTruncated.setState(pasted.isTruncated);
    },

    insertAnswer(): void {
      const { result } = flow.state.getState();
      if (result !== null) {
        editor.insertIntoHost(result.plainText);
      }
    },

    reset(): void {
      flow.reset();
      question.setText('');
    },
  };
}
