from collections import Counter

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tabbas.verification.name_aliases import read_table
from tabbas.verification.name_tokens import PersonName
from tabbas.verification.names import compare_names


def compare_with_record(submitted_name, record_fields):
    """record_fields is first|middle|last."""
    return compare_names(submitted_name, PersonName(*record_fields.split("|")))


@pytest.mark.parametrize(
    ("submitted_name", "record_fields"),
    [
        pytest.param("Ọláyínká Adébáyọ̀", "OLAYINKA||ADEBAYO", id="tone marks"),
        pytest.param("Ɗanjuma Ƙasimu", "DANJUMA||KASIMU", id="hooked letters"),
        pytest.param("Sa’adatu Yar'Adua", "SAADATU||YARADUA", id="apostrophes"),
        pytest.param("Ngozi Okoro Bello", "NGOZI||OKORO-BELLO", id="compound surname"),
        pytest.param("Musa Garba Bello", "MUSA|N/A|BELLO", id="placeholder"),
        pytest.param("Chief (Dr.) Emeka Obi", "EMEKA|PETER|OBI", id="titles"),
        pytest.param("Musa Bello", "ALHAJI MUSA||BELLO", id="title in the record"),
        pytest.param("Prince Okafor", "PRINCE||OKAFOR", id="title that is the first name"),
        pytest.param("Abdul Rasheed Lawal", "ABDURRASHID||LAWAL", id="Abdul compound"),
        pytest.param("Abdulrahman Sani", "ABDUL|RAHMAN|SANI", id="name split across fields"),
        pytest.param("Abdul Bello", "ABDUL||BELLO", id="Abdul alone"),
        pytest.param("Oluwa Seun Ojo", "OLUWASEUN|PAUL|OJO", id="split submitted name"),
        pytest.param("Mohammed Yusuff", "MUHAMMAD||YUSUF", id="spellings"),
        pytest.param("Temi Ojo", "TEMITOPE||OJO", id="contraction"),
        pytest.param("Nifemi Ojo", "OLUWANIFEMI||OJO", id="dropped Oluwa"),
        pytest.param("Kingsley Obi", "KINGSLEY|CHIDI|OBI", id="missing middle name"),
        pytest.param("Kingsley C. Obi", "KINGSLEY|CHIDI|OBI", id="agreeing initial"),
        pytest.param("Chidi Charles Obi", "CHIDI|C|OBI", id="initial that fits two tokens"),
    ],
)
def test_same_person_matches(submitted_name, record_fields):
    assert compare_with_record(submitted_name, record_fields) is None


@pytest.mark.parametrize(
    ("submitted_name", "record_fields"),
    [
        pytest.param("Oluwasegun Ojo", "OLUWASEUN||OJO", id="similar first name"),
        pytest.param("Taiwo Grace Ojo", "KEHINDE|GRACE|OJO", id="twin"),
        pytest.param("Temitayo Ojo", "TEMITOPE||OJO", id="shared contraction"),
        pytest.param("Tunde Bayo", "TUNDE||ADEBAYO", id="contracted surname"),
        pytest.param("Kingsley Emeka Obi", "KINGSLEY|CHIDI|OBI", id="conflicting middle name"),
        pytest.param("Kingsley E. Obi", "KINGSLEY|CHIDI|OBI", id="conflicting initial"),
        pytest.param("K. Obi", "KINGSLEY||OBI", id="initial for the first name"),
        pytest.param("Chidi Obi", "KINGSLEY|CHIDI|OBI", id="no first name"),
        pytest.param("Musa", "MUSA||MUSA", id="token used twice"),
        pytest.param("Abdul Rahman Sani", "RAHMAN||SANI", id="half of an Abdul name"),
        pytest.param("Daniel A Obi", "DANIELA||OBI", id="initial that would join"),
        pytest.param("Taiwo Kehinde Idowu Ojo", "IDOWU||OJO", id="several extra names"),
        pytest.param("Kingsley Obi", "||OBI", id="record without a first name"),
    ],
)
def test_similar_name_is_a_partial_match(submitted_name, record_fields):
    assert compare_with_record(submitted_name, record_fields) == "partial_name_match"


@pytest.mark.parametrize("submitted_name", ["Halima Bello", "Alhaji", "...", ""])
def test_unrelated_name_is_a_mismatch(submitted_name):
    assert compare_with_record(submitted_name, "KINGSLEY|CHIDI|OBI") == "name_mismatch"


@given(st.permutations(["Engr", "Kingsley", "Chidi", "Obi"]))
def test_token_order_is_ignored(tokens):
    assert compare_with_record(" ".join(tokens), "KINGSLEY|CHIDI|OBI") is None


def test_no_spelling_belongs_to_two_names():
    counts = Counter(spelling for row in read_table("spellings") for spelling in row)

    assert [spelling for spelling, count in counts.items() if count > 1] == []
