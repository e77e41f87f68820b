from tabbas.providers.schemas import ProviderUpsert
from tabbas.providers.service import save_provider
from tests.factories import commit_row


def edit_provider(agent, provider, **changes):
    upsert = ProviderUpsert.model_validate(
        {"territoryId": provider.territory_id, "changes": changes}
    )
    commit_row(save_provider(agent, provider.id, upsert))
