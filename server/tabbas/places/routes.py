from tabbas.accounts.authorization import allow_agents, get_current_account
from tabbas.api import create_blueprint
from tabbas.places.nearby import search_nearby
from tabbas.places.schemas import NearbyPlaceList, NearbyQuery

blueprint = create_blueprint("places")


@blueprint.get("/places/nearby", responses={200: NearbyPlaceList})
@allow_agents
def get_nearby_places(query: NearbyQuery) -> NearbyPlaceList:
    """List imported places and saved providers around a position in the agent's territory."""
    return search_nearby(get_current_account(), query)
