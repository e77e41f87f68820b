"""The registry fields that are compared. Nothing else of a partner's response is kept."""

from datetime import date

from pydantic import BaseModel, TypeAdapter

from tabbas.verification.name_tokens import PersonName


class PersonRecord(BaseModel):
    name: PersonName
    dob: date


class BusinessRecord(BaseModel):
    name: str
    status: str


RegistryRecord = PersonRecord | BusinessRecord

REGISTRY_RECORD_ADAPTER: TypeAdapter[RegistryRecord] = TypeAdapter(RegistryRecord)
