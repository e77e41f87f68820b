from tabbas.schemas import ResponseModel


class CategoryRecord(ResponseModel):
    id: str
    name: str
    group_name: str
    sort_order: int


class CategoryList(ResponseModel):
    items: list[CategoryRecord]
