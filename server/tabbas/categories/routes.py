from tabbas.accounts.authorization import allow_all_roles
from tabbas.api import create_blueprint
from tabbas.categories.schemas import CategoryList
from tabbas.categories.service import list_categories

blueprint = create_blueprint("categories")


@blueprint.get("/categories", responses={200: CategoryList})
@allow_all_roles
def get_categories() -> CategoryList:
    return CategoryList(items=list_categories())
