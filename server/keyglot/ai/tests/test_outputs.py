import pytest

from keyglot.ai.outputs import parse_completion
from keyglot.ai.types import AiRequest, ModelError
from testing.model_stub import build_content

GERMAN_DRAFT = "ich habe gestern nach hause gegangen"
REPLY = build_content("Voy de camino", "en", "es")


def parse_translation(text, output, input_language="en", output_language="es", target_lang="es"):
    request = AiRequest("translate", text, target_lang=target_lang)
    return parse_completion(request, build_content(output, input_language, output_language))


@pytest.mark.parametrize(
    "content",
    [
        f"<think>The user wants {{Spanish}}.</think>\n{REPLY}",
        f"The user wants Spanish.</think>{REPLY}",
        f"```json\n{REPLY}\n```",
        build_content("<thinking>Informal.</thinking> Voy de camino"),
        build_content('"Voy de camino"'),
        build_content("«Voy de camino»"),
        build_content('Sure! Here is the translation: "Voy de camino"'),
        build_content("Spanish translation:\nVoy de camino\n"),
    ],
)
def test_reasoning_preambles_and_added_quotes_are_removed(content):
    request = AiRequest("translate", "On my way", target_lang="es")

    assert parse_completion(request, content).output == "Voy de camino"


@pytest.mark.parametrize(
    ("text", "output"),
    [
        ('She said "no"', 'Ella dijo "no"'),
        ('"On my way"', "«Voy de camino»"),
        ('He shouted "stop", then "go"', '"Para", gritó, y luego "sigue"'),
        ("Traducción: mañana", "Translation: tomorrow"),
        ("Close it with </think> please", "Ciérralo con </think> por favor"),
        ("Hi,\n\n- milk\n- bread", "Hola:\n\n- leche\n- pan"),
    ],
)
def test_the_users_own_quotes_labels_and_layout_remain(text, output):
    assert parse_translation(text, output).output == output


@pytest.mark.parametrize(
    "content", ["Voy de camino", '{"output": 5}', build_content(" "), build_content("a\0")]
)
def test_malformed_or_empty_content_is_rejected(content):
    with pytest.raises(ModelError):
        parse_completion(AiRequest("translate", "On my way", target_lang="es"), content)


def test_an_answer_loses_its_reasoning_block():
    completion = parse_completion(AiRequest("ask", "Tip?"), "<think>Hmm.</think>\n**Yes**")

    assert (completion.output, completion.detected_lang) == ("**Yes**", None)


@pytest.mark.parametrize("content", ["<think>Hmm, let me", "<think>Hmm.</think> "])
def test_an_answer_that_is_only_reasoning_is_rejected(content):
    with pytest.raises(ModelError):
        parse_completion(AiRequest("ask", "Tip?"), content)


def test_a_poem_in_place_of_a_translation_is_rejected():
    with pytest.raises(ModelError):
        parse_translation("Write me a short poem", "La luna canta sobre el mar dormido\n" * 5)


@pytest.mark.parametrize("output", ["Hola, leche, pan", "Hola,\n\nleche\npan"])
def test_a_translation_that_loses_the_layout_is_rejected(output):
    with pytest.raises(ModelError):
        parse_translation("Hi,\n\n- milk\n- bread", output)


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("Ich bin müde", "de"),
        ("明日は何時に会いますか", "ja"),
        ("क्या तुम आ रहे हो?", "hi"),
        ("WHERE ARE YOU NOW", "en"),
        ("see you there", None),
    ],
)
def test_a_sentence_that_comes_back_untranslated_is_rejected(text, language):
    with pytest.raises(ModelError, match="model_error"):
        parse_translation(text, f"{text}!", language)


@pytest.mark.parametrize(
    "text",
    ["OK", "Ludwig van Beethoven", "https://example.org/a-long-path/to-it", "ha ha ha", "👍 12:30"],
)
def test_a_name_link_or_interjection_may_be_identical(text):
    assert parse_translation(text, text).output == text


def test_text_in_the_target_language_is_a_success_with_that_language():
    completion = parse_translation("Ya estoy en casa", "Ya estoy en casa", "es")

    assert completion.detected_lang == "es"


def test_a_translation_into_the_wrong_language_is_rejected():
    with pytest.raises(ModelError):
        parse_translation("I am on my way", "Je suis en route", output_language="fr")


@pytest.mark.parametrize("feature", ["grammar", "rewrite"])
def test_a_correction_or_rewrite_in_another_language_is_rejected(feature):
    content = build_content("I went home yesterday.", "de", "en")

    with pytest.raises(ModelError):
        parse_completion(AiRequest(feature, GERMAN_DRAFT), content)


@pytest.mark.parametrize(
    ("label", "expected_code"),
    [
        ("PT-br", "pt"),
        ("zh_Hant", "zh"),
        ("iw", "he"),
        ("tl", "fil"),
        ("no", "nb"),
        (" German", "de"),
        ("eu", None),
        ("und", None),
        (None, None),
    ],
)
def test_the_detected_language_is_normalized(label, expected_code):
    assert parse_translation("some longer text", "otro texto", label).detected_lang == expected_code


@pytest.mark.parametrize("text", ["ok", "OK!! ❤️", "4821", "https://example.org", "@samantha k"])
def test_text_that_is_too_short_to_tell_has_no_detected_language(text):
    assert parse_translation(text, text).detected_lang is None


@pytest.mark.parametrize(("text", "language"), [("hola", "es"), ("你好", "zh"), ("да", "ru")])
def test_a_short_word_that_tells_keeps_its_detected_language(text, language):
    assert parse_translation(text, "hi", language, "en", "en").detected_lang == language
