import { getCannedOutput } from './canned-output';

export interface ChatCompletionRequest {
  messages: { role: string; content: string }[];
  response_format?: unknown;
}

/** Answers the server's prompts as an OpenAI-compatible model would. */
export function buildChatCompletion(request: ChatCompletionRequest) {
  const userContent = request.messages[request.messages.length - 1].content;
  const content = request.response_format
    ? buildStructuredContent(userContent)
    : getCannedOutput({ feature: 'ask', text: userContent }).output;

  return {
    object: 'chat.completion',
    model: 'fake',
    choices: [
      {
        index: 0,
        finish_reason: 'stop',
        message: { role: 'assistant', content },
      },
    ],
  };
}

/** `userContent` is the JSON document of server/keyglot/ai/prompts.py. */
function buildStructuredContent(userContent: string): string {
  const { task, text, sourceLanguage, targetLanguage, tone, formality } =
    JSON.parse(userContent);
  const { output, detectedLang } = getCannedOutput({
    feature: task,
    text,
    sourceLang: sourceLanguage,
    targetLang: targetLanguage,
    tone,
    formality,
  });
  return JSON.stringify({
    inputLanguage: detectedLang,
    output,
    outputLanguage: targetLanguage ?? detectedLang,
  });
}
