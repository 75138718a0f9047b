"""Turns a model's reply into a result that is safe to put in a text field, or rejects it."""

import re

from pydantic import BaseModel, Field, ValidationError

from keyglot.ai.languages import normalize_language
from keyglot.ai.text_analysis import (
    count_list_markers,
    extract_words,
    is_sentence,
    is_too_short_to_detect,
)
from keyglot.ai.types import AiRequest, Completion, ModelError
from keyglot.usage.models import Feature

REASONING_START = re.compile(r"<(?:think|thinking|reasoning)>", re.IGNORECASE)
REASONING_END = re.compile(r"</(?:think|thinking|reasoning)>", re.IGNORECASE)
CODE_FENCE = re.compile(r"```(?:json)?(.*)```", re.DOTALL)
PREAMBLE = re.compile(
    r"(?:(?:sure|certainly)[,!.] )?(?:here(?: is|['’]s) (?:the|your|a) )?(?:\w+ )?"
    r"(?:translation|(?:translated|corrected|rewritten) (?:text|version|message|sentence))"
    r"(?: (?:in|into|to) \w+)?:\s+",
    re.IGNORECASE,
)
OPENING_QUOTES = "\"'“„«‘「"
CLOSING_QUOTES = "\"'”“»’」"
QUOTED_TEXT = re.compile(f'[{OPENING_QUOTES}]([^"“”„«»「」]*)[{CLOSING_QUOTES}]')

# Characters of output allowed for each UTF-8 byte of input, which evens out dense scripts.
MAX_EXPANSION_RATIO = 3
EXPANSION_ALLOWANCE = 80


class StructuredOutput(BaseModel):
    input_language: str | None = Field(alias="inputLanguage")
    output: str
    output_language: str | None = Field(alias="outputLanguage")


def parse_completion(request: AiRequest, content: str) -> Completion:
    if request.feature == Feature.ASK:
        return Completion(_require_text(_strip_reasoning(content, request.text)), None)

    reply = _parse_reply(_strip_reasoning(content, request.text))
    output = _require_text(_strip_additions(reply.output, request.text))
    words = extract_words(request.text)
    input_lang = normalize_language(reply.input_language)
    if request.feature != Feature.REWRITE:
        _check_structure(request.text, output)
    if is_sentence(words):
        _check_language(request, output, input_lang, normalize_language(reply.output_language))
    return Completion(output, None if is_too_short_to_detect(words) else input_lang)


def _strip_reasoning(content: str, source: str) -> str:
    content = content.strip()
    end_tag = REASONING_END.search(content)
    if REASONING_START.match(content) and not REASONING_START.match(source):
        if end_tag is None:
            raise ModelError("the reasoning block is not closed")
        return content[end_tag.end() :].lstrip()
    # Some chat templates put the start tag in the prompt, which leaves only the end tag.
    if end_tag and not REASONING_START.search(content) and not REASONING_END.search(source):
        return content[end_tag.end() :].lstrip()
    return content


def _parse_reply(content: str) -> StructuredOutput:
    fenced = CODE_FENCE.fullmatch(content)
    try:
        return StructuredOutput.model_validate_json(fenced[1] if fenced else content)
    except ValidationError:
        # `from None`: the ValidationError quotes the content.
        raise ModelError("the content does not match the JSON schema") from None


def _strip_additions(output: str, source: str) -> str:
    """Removes a reasoning block, preamble or enclosing quotes that `source` does not have."""
    output = _strip_reasoning(output, source)
    if (preamble := PREAMBLE.match(output)) and not re.search("[:：]", source):
        output = output[preamble.end() :]
    if (quoted := QUOTED_TEXT.fullmatch(output)) and source[0] not in f"{OPENING_QUOTES}»”『":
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
    # One marker is no list: "3. Mai" starts like one.
    if count_list_markers(source) > 1 and count_list_markers(output) == 0:
        raise ModelError("the output lost the list markers")


def _check_language(
    request: AiRequest, output: str, input_lang: str | None, output_lang: str | None
) -> None:
    is_translation = request.feature == Feature.TRANSLATE
    expected_lang = request.target_lang if is_translation else input_lang
    if output_lang and expected_lang and output_lang != expected_lang:
        raise ModelError(f"the output language is {output_lang}, expected {expected_lang}")
    if is_translation and input_lang != expected_lang and _has_same_words(request.text, output):
        raise ModelError("the text came back untranslated")


def _has_same_words(source: str, output: str) -> bool:
    return extract_words(source.casefold()) == extract_words(output.casefold())
