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
        f"Here is the JSON:\n```json\n{REPLY}\n```",
        f"<think>A draft: {build_content('Ya voy')}</think>{REPLY}",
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
        ("Open it with <think> first", "<think> lo abre primero"),
        ("<think>\nHello\n</think>\nBye", "<think>\nHola\n</think>\nAdiós"),
        ("‚Bin unterwegs‘", "“Voy de camino”"),
        ('\u200f"אני בדרך"', '"Voy de camino"'),
        ('Send {"output": 1}', 'Envía {"output": 1}'),
        ("Hi,\r\nBye", "Hola:\nAdiós"),
        ("Hi,\n\n- milk\n- bread", "Hola:\n\n- leche\n- pan"),
    ],
)
def test_the_users_own_quotes_labels_and_layout_remain(text, output):
    assert parse_translation(text, output).output == output


def test_reasoning_about_the_users_own_tags_is_removed():
    request = AiRequest("translate", "<think> or </think>", target_lang="es")
    content = f"<think>Keep </think> as it is.</think>{build_content('<think> o </think>')}"

    assert parse_completion(request, content).output == "<think> o </think>"


def test_a_draft_inside_a_reasoning_block_is_not_a_reply():
    request = AiRequest("translate", "On my way", target_lang="es")

    with pytest.raises(ModelError):
        parse_completion(request, f"<think>{REPLY}</think>")


@pytest.mark.parametrize(
    ("text", "output"),
    [
        ("- milk\n- bread", "・牛乳\n・パン"),
        ("1. milk\n2. bread", "1、牛奶\n2、面包"),
        ("1. milk\n2. bread", "\u200f١- حليب\n\u200f٢- خبز"),
        ("- Coming?\n- Yes", "— Tu viens ?\n— Oui"),
        ("3. Mai\n4. Mai", "May 3\nMay 4"),
    ],
)
def test_a_translation_may_use_the_layout_of_its_language(text, output):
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


@pytest.mark.parametrize(
    ("question", "content"),
    [("Tip?", "Hmm.\n</think>\n\nYes"), ("<think> is a tag?", "<think>\nHmm.\n</think>\n\nYes")],
)
def test_an_answer_loses_the_reasoning_before_an_end_tag_on_its_own_line(question, content):
    assert parse_completion(AiRequest("ask", question), content).output == "Yes"


@pytest.mark.parametrize(
    ("question", "answer"),
    [
        ("How do I close a think element?", "Write `</think>` after it."),
        ("What is <think> for?", "<think> and </think> enclose reasoning."),
    ],
)
def test_an_answer_about_reasoning_tags_stays_whole(question, answer):
    assert parse_completion(AiRequest("ask", question), answer).output == answer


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
        ("Open the door", "en"),
        ("WHERE ARE YOU NOW", "en"),
        ("see you there", None),
    ],
)
def test_a_sentence_that_comes_back_untranslated_is_rejected(text, language):
    with pytest.raises(ModelError, match="model_error"):
        parse_translation(text, f"{text}!", language)


@pytest.mark.parametrize(
    "text",
    [
        "OK",
        "Ludwig van Beethoven",
        "Maria de la Cruz",
        "https://example.org/a-long-path/to-it",
        "maps.example.org/place/old-town",
        "trip_photos_final.zip",
        "NL91 ABNA 0417 a1b2c3",
        "ha ha ha",
        "👍 12:30",
    ],
)
def test_a_name_link_or_interjection_may_be_identical(text):
    assert parse_translation(text, text).output == text


def test_a_few_words_of_no_language_may_be_identical():
    assert parse_translation("ok haha lol", "ok haha lol", None, None).output == "ok haha lol"


@pytest.mark.parametrize(
    ("text", "language", "target_lang"),
    [
        ("Vidimo se sutra u gradu", "hr", "sr"),
        ("Saya suka makan nasi goreng", "id", "ms"),
        ("Jeg er hjemme i morgen", "da", "nb"),
        ("To je dobrý nápad", "cs", "sk"),
        ("Я не знаю", "ru", "uk"),
        ("Te amo tanto", "es", "pt"),
    ],
)
def test_a_sentence_that_related_languages_share_may_be_identical(text, language, target_lang):
    assert parse_translation(text, text, language, target_lang, target_lang).output == text


def test_a_longer_sentence_left_in_a_related_language_is_rejected():
    text = "Vamos à praia amanhã de manhã"

    with pytest.raises(ModelError):
        parse_translation(text, text, "pt")


def test_a_translation_may_be_labelled_with_a_near_identical_language():
    assert parse_translation("I am at home", "Saya di rumah", "en", "id", "ms").output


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
