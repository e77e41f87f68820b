import pytest

from tabbas.errors import ForbiddenError
from tabbas.notifications.live import REVIEWERS_ROOM
from tabbas.providers.models import ProviderStatus
from tabbas.providers.service import MAX_SEARCH_TEXT_LENGTH, get_provider
from tabbas.territories.assignments import assign_agent
from tests.factories import create_agent, create_package, create_provider, create_territory
from tests.payloads import build_provider_payload, build_push_item, push_items
from tests.providers.edits import edit_provider
from tests.review_factories import review_package


def test_new_provider_is_a_prospect_created_by_the_agent(agent):
    provider = create_provider(agent)

    assert (provider.status, provider.created_by) == (ProviderStatus.PROSPECT, agent.id)


def test_new_provider_needs_no_phone(agent):
    assert create_provider(agent, phone=None).phone is None


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"phone": "08030000142"}, "changes.phone"),
        ({"phone": "+2340000000000"}, "changes.phone"),
        ({"businessName": " "}, "changes.businessName"),
        ({"status": "onboarded"}, "changes.status"),
        ({"lat": None}, "lat"),
        ({"categoryIds": ["astrology"]}, "categoryIds"),
    ],
)
def test_invalid_field_is_named(agent_client, territory, changes, expected_field):
    item = build_push_item("provider", build_provider_payload(territory.id, **changes))

    response = push_items(agent_client, item)

    assert response.json["results"][0]["error"]["fields"][0]["field"] == expected_field


def test_two_agents_edits_of_different_fields_merge(agent, territory):
    provider = create_provider(agent)

    edit_provider(agent, provider, contactName="Bisi Ade")
    edit_provider(create_agent(territory), provider, address="2 Queens Street")

    assert (provider.contact_name, provider.address) == ("Bisi Ade", "2 Queens Street")


def test_search_text_follows_an_edit_without_diacritics(agent):
    provider = create_provider(agent)

    edit_provider(agent, provider, contactName="Ọláyínká Ɗanjuma")

    assert "olayinka danjuma" in provider.search_text


def test_first_agent_to_start_stays_the_active_agent(agent, territory):
    provider = create_provider(agent, status="in_progress")

    edit_provider(create_agent(territory), provider, status="in_progress")

    assert provider.active_agent_id == agent.id


def test_active_agent_can_cancel_onboarding(agent):
    provider = create_provider(agent, status="in_progress")

    edit_provider(agent, provider, status="prospect")

    assert (provider.status, provider.active_agent_id) == (ProviderStatus.PROSPECT, None)


def test_cancelling_keeps_a_provider_with_a_submitted_package_in_progress(agent):
    provider = get_provider(create_package(agent).provider_id)

    edit_provider(agent, provider, status="prospect")

    assert (provider.status, provider.active_agent_id) == (ProviderStatus.IN_PROGRESS, agent.id)


def test_cancelling_a_second_attempt_restores_the_rejection(agent, reviewer):
    provider = get_provider(review_package(reviewer, create_package(agent), "rejected").provider_id)
    edit_provider(agent, provider, status="in_progress")

    edit_provider(agent, provider, status="prospect")

    assert provider.status == ProviderStatus.REJECTED


def test_cancelling_ignores_a_draft_that_was_sent_for_verification(agent):
    provider = get_provider(create_package(agent, queuedAt=None).provider_id)
    edit_provider(agent, provider, status="in_progress")

    edit_provider(agent, provider, status="prospect")

    assert provider.status == ProviderStatus.PROSPECT


def test_colleague_cannot_cancel_onboarding(agent, territory):
    provider = create_provider(agent, status="in_progress")

    edit_provider(create_agent(territory), provider, status="prospect")

    assert provider.status == ProviderStatus.IN_PROGRESS


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (ProviderStatus.REJECTED, ProviderStatus.IN_PROGRESS),
        (ProviderStatus.ONBOARDED, ProviderStatus.ONBOARDED),
    ],
)
def test_only_a_rejected_provider_can_be_started_again(agent, status, expected_status):
    provider = create_provider(agent)
    provider.status = status

    edit_provider(agent, provider, status="in_progress")

    assert provider.status == expected_status


def test_edit_made_before_a_reassignment_is_accepted(agent, reviewer):
    provider = create_provider(agent)
    assign_agent(agent, create_territory("Surulere").id, reviewer.id)

    edit_provider(agent, provider, address="2 Queens Street")

    assert provider.address == "2 Queens Street"


def test_edit_from_another_territory_is_refused(agent):
    provider = create_provider(agent)
    other_agent = create_agent(create_territory("Surulere"))

    with pytest.raises(ForbiddenError):
        edit_provider(other_agent, provider, address="2 Queens Street")


def test_search_text_that_folding_expands_is_truncated(agent):
    provider = create_provider(agent, address="\N{LATIN SMALL LIGATURE FFI}" * 250)

    assert len(provider.search_text) == MAX_SEARCH_TEXT_LENGTH


def test_new_provider_notifies_reviewers(agent, notified_rooms):
    create_provider(agent)

    assert notified_rooms == [REVIEWERS_ROOM]


def test_edit_notifies_reviewers(agent, notified_rooms):
    provider = create_provider(agent)
    notified_rooms.clear()

    edit_provider(agent, provider, address="2 Queens Street")

    assert notified_rooms == [REVIEWERS_ROOM]
