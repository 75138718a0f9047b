"""Turns a model's reply into a result that is safe to put in a text field, or rejects it."""

import re

from pydantic import BaseModel, Field, ValidationError

from keyglot.ai.languages import are_near_identical, are_related, normalize_language
from keyglot.ai.text_analysis import (
    extract_words,
    has_list,
    has_list_marker,
    is_sentence,
    is_too_short_to_detect,
    starts_with_quote,
)
from keyglot.ai.types import AiRequest, Completion, ModelError
from keyglot.usage.models import Feature

TAG_NAME = "(?:think|thinking|reasoning)"
REASONING_TAG = re.compile(f"</?{TAG_NAME}>", re.IGNORECASE)
REASONING_START = re.compile(f"<{TAG_NAME}>", re.IGNORECASE)
REASONING_BLOCK = re.compile(f"<{TAG_NAME}>.*?</{TAG_NAME}>", re.IGNORECASE | re.DOTALL)
# Some chat templates put the start tag in the prompt, which leaves only the end tag.
REASONING_END_LINE = re.compile(f"^</{TAG_NAME}>$", re.IGNORECASE | re.MULTILINE)
# The last reply object. Its opening cannot occur inside a JSON string, where quotes are escaped.
REPLY_OBJECT = re.compile(
    r'.*(\{\s*"(?:inputLanguage|output|outputLanguage)".*\})\s*(?:```)?', re.DOTALL
)
PREAMBLE = re.compile(
    r"(?:(?:sure|certainly)[,!.] )?(?:here(?: is|['’]s) (?:the|your|a) )?(?:\w+ )?"
    r"(?:translation|(?:translated|corrected|rewritten) (?:text|version|message|sentence))"
    r"(?: (?:in|into|to) \w+)?:\s+",
    re.IGNORECASE,
)
QUOTED_TEXT = re.compile('["\'“„«‘「]([^"“”„«»「」]*)["\'”“»’」]')

# Characters of output allowed for each UTF-8 byte of input, which evens out dense scripts.
MAX_EXPANSION_RATIO = 3
EXPANSION_ALLOWANCE = 80
MAX_SHORT_SENTENCE_WORD_COUNT = 4


class StructuredOutput(BaseModel):
    input_language: str | None = Field(alias="inputLanguage")
    output: str
    output_language: str | None = Field(alias="outputLanguage")


def parse_completion(request: AiRequest, content: str) -> Completion:
    if request.feature == Feature.ASK:
        return Completion(_require_text(_strip_reasoning(content.strip(), request.text)), None)

    reply = _parse_reply(content)
    output = _require_text(_strip_additions(reply.output.strip(), request.text))
    words = extract_words(request.text)
    if request.feature != Feature.REWRITE:
        _check_structure(request.text, output)
    if is_sentence(words):
        _check_output_language(request, reply)
        if request.feature == Feature.TRANSLATE and _has_words(output, words):
            _check_unchanged_translation(request, reply, len(words))
    is_detectable = not is_too_short_to_detect(words)
    return Completion(output, normalize_language(reply.input_language) if is_detectable else None)


def _parse_reply(content: str) -> StructuredOutput:
    """Ignores a code fence, and any reasoning or preamble before the JSON object."""
    reply_object = REPLY_OBJECT.fullmatch(content.strip())
    try:
        return StructuredOutput.model_validate_json(reply_object[1] if reply_object else content)
    except ValidationError:
        # `from None`: the ValidationError quotes the content.
        raise ModelError("the content does not match the JSON schema") from None


def _strip_reasoning(output: str, source: str) -> str:
    """When `source` mentions a reasoning tag, only one on a line of its own ends a block."""
    if end_line := REASONING_END_LINE.search(output):
        return output[end_line.end() :].lstrip()
    if REASONING_TAG.search(source) or not REASONING_START.match(output):
        return output
    if block := REASONING_BLOCK.match(output):
        return output[block.end() :].lstrip()
    raise ModelError("the reasoning block is not closed")


def _strip_additions(output: str, source: str) -> str:
    """Removes a reasoning block, preamble or enclosing quotes that `source` does not have."""
    if not REASONING_TAG.search(source):
        output = _strip_reasoning(output, source)
    if (preamble := PREAMBLE.match(output)) and not re.search("[:：]", source):
        output = output[preamble.end() :]
    if (quoted := QUOTED_TEXT.fullmatch(output)) and not starts_with_quote(source):
        output = quoted[1].strip()
    return output


def _require_text(output: str) -> str:
    if not output or "\0" in output:
        raise ModelError("the output is empty or contains NUL")
    return output


def _check_structure(source: str, output: str) -> None:
    if len(output) > MAX_EXPANSION_RATIO * len(source.encode()) + EXPANSION_ALLOWANCE:
        raise ModelError("the output is too long for its input")
    if "\n" in source and "\n" not in output:
        raise ModelError("the output lost the line breaks")
    if has_list(source) and not has_list_marker(output):
        raise ModelError("the output lost the list markers")


def _check_output_language(request: AiRequest, reply: StructuredOutput) -> None:
    is_translation = request.feature == Feature.TRANSLATE
    expected = request.target_lang if is_translation else normalize_language(reply.input_language)
    actual = normalize_language(reply.output_language)
    if actual and expected and actual != expected and not are_near_identical(actual, expected):
        raise ModelError(f"the output language is {actual}, expected {expected}")


def _check_unchanged_translation(
    request: AiRequest, reply: StructuredOutput, word_count: int
) -> None:
    """Accepts a sentence that is its own translation only where the languages allow that."""
    input_lang = normalize_language(reply.input_language)
    if input_lang == request.target_lang or are_near_identical(input_lang, request.target_lang):
        return
    # As with "ok haha lol".
    has_no_language = reply.input_language is None and reply.output_language is None
    is_short = word_count <= MAX_SHORT_SENTENCE_WORD_COUNT
    if not (is_short and (has_no_language or are_related(input_lang, request.target_lang))):
        raise ModelError("the text came back untranslated")


def _has_words(text: str, words: list[str]) -> bool:
    return " ".join(extract_words(text)).casefold() == " ".join(words).casefold()
