from sqlalchemy import exists

from tabbas.packages.models import Package
from tabbas.packages.states import IS_AWAITING_REVIEW
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider, ProviderStatus

# Few providers are hidden, so excluding them reads far fewer rows than joining the visible ones.
IS_PROVIDER_HIDDEN = (
    exists()
    .where(Provider.id == Package.provider_id, ~IS_PROVIDER_VISIBLE)
    .correlate_except(Provider)
)

IS_IN_REVIEW_QUEUE = IS_AWAITING_REVIEW & ~IS_PROVIDER_HIDDEN

# The status holds for every provider in the queue. It lets a join read ix_provider_in_progress.
IS_QUEUE_PROVIDER = IS_PROVIDER_VISIBLE & (Provider.status == ProviderStatus.IN_PROGRESS)
