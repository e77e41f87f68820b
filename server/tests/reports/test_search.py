import pytest

from tests.factories import create_agent, create_package, create_provider
from tests.review_factories import review_package
from tests.tracking_factories import (
    create_named_package,
    erase_provider_of,
    hide_provider_of,
    list_business_names,
)

for_each_path = pytest.mark.parametrize("path", ["/search/packages", "/search/providers"])


@for_each_path
def test_search_ignores_case_tone_marks_and_word_order(reviewer_client, agent, path):
    create_named_package(agent, "Ọláyínká Furniture")
    create_named_package(agent, "Bisi Furniture")

    names = list_business_names(reviewer_client, path, text="FURN olayinka")

    assert names == ["Ọláyínká Furniture"]


@pytest.mark.parametrize("text", ["0805 555 1234", "+234 805 555 1234", "(0805) 555-12", "51234"])
def test_search_finds_a_phone_number_in_any_format(reviewer_client, agent, text):
    create_provider(agent, businessName="Match", phone="+2348055551234")
    create_provider(agent, businessName="Other")

    assert list_business_names(reviewer_client, "/search/providers", text=text) == ["Match"]


@for_each_path
@pytest.mark.parametrize("text", ["danladi", "ag-77"])
def test_search_finds_an_agents_work_by_name_or_code(reviewer_client, territory, agent, path, text):
    hauwa = create_agent(territory, "Hauwa Ɗanladi")
    hauwa.agent_code = "AG-77"
    create_named_package(hauwa, "Match")
    create_named_package(agent, "Other")

    assert list_business_names(reviewer_client, path, text=text) == ["Match"]


@for_each_path
def test_provider_and_agent_matches_are_paged_together_newest_first(
    reviewer_client, territory, agent, path
):
    musa = create_agent(territory, "Musa Bello")
    create_named_package(musa, "First")
    create_named_package(agent, "Musa Second")
    create_named_package(musa, "Musa Third")
    create_named_package(agent, "Other")

    pages = [
        list_business_names(reviewer_client, path, text="musa", limit=1, offset=offset)
        for offset in range(4)
    ]

    assert pages == [["Musa Third"], ["Musa Second"], ["First"], []]


@pytest.mark.parametrize("text", ["%", "_", "\\", "/", "'"])
def test_search_treats_special_characters_as_text(reviewer_client, agent, text):
    create_provider(agent, businessName=f"A{text}B Stores")
    create_provider(agent, businessName="AxB Stores")

    assert list_business_names(reviewer_client, "/search/providers", text=text) == [
        f"A{text}B Stores"
    ]


def test_two_letters_match_the_start_of_a_word(reviewer_client, agent):
    for name in ("Zi Cakes", "Mama Zino", "Ngozi Stores"):
        create_provider(agent, businessName=name)

    names = list_business_names(reviewer_client, "/search/providers", text="zi")

    assert names == ["Mama Zino", "Zi Cakes"]


def test_package_search_filters_decided_packages_by_state(reviewer_client, reviewer, agent):
    review_package(reviewer, create_named_package(agent, "Approved"), "approved")
    review_package(reviewer, create_named_package(agent, "Rejected"), "rejected")

    assert list_business_names(reviewer_client, "/search/packages", state="rejected") == [
        "Rejected"
    ]


def test_provider_search_filters_by_status(reviewer_client, agent):
    create_provider(agent, businessName="Prospect")
    create_named_package(agent, "In progress")

    assert list_business_names(reviewer_client, "/search/providers", status="prospect") == [
        "Prospect"
    ]


def test_package_search_omits_a_draft_that_was_only_verified(reviewer_client, agent):
    create_package(agent, queuedAt=None)

    assert list_business_names(reviewer_client, "/search/packages") == []


@for_each_path
def test_search_omits_hidden_and_erased_providers(reviewer_client, agent, path):
    hide_provider_of(create_package(agent))
    erase_provider_of(create_package(agent))
    create_named_package(agent, "Visible")

    assert list_business_names(reviewer_client, path) == ["Visible"]


def test_search_text_with_a_nul_character_is_refused(reviewer_client):
    response = reviewer_client.get("/search/packages?text=a%00b")

    assert (response.status_code, response.json["fields"][0]["field"]) == (422, "text")
