import re
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import TypeAdapter, model_validator

from visitseal.hashing import serialise_canonically
from visitseal.modules.sessions.claim_schemas import Billing
from visitseal.modules.sessions.evidence_schemas import Invoice, Notes, ServiceType
from visitseal.schemas import (
    Instant,
    PersonName,
    RequestModel,
    Sha256,
    UtcOffsetMin,
    limit_text,
    parse_instant,
)

OFFSET_TIME_PATTERN = re.compile(
    r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}[+-](0\d|1[0-8]):[0-5]\d", re.ASCII
)
SERVICE_TYPE_ADAPTER = TypeAdapter(ServiceType)


class AmendedField(StrEnum):
    START_AT = "startAt"
    END_AT = "endAt"
    SERVICE_TYPE = "serviceType"
    NOTES = "notes"
    INVOICE = "invoice"
    BILLING = "billing"
    VOID = "void"


class Amendment(RequestModel):
    """A correction to a finalised session; docs/evidence-format.md defines the values."""

    id: UUID
    session_id: UUID
    author_id: UUID
    author_name: PersonName
    at: Instant
    utc_offset_min: UtcOffsetMin
    reason: Annotated[str, limit_text(500, min_length=1)]
    field: AmendedField
    old_value: Notes
    new_value: Notes
    hash: Sha256

    @model_validator(mode="after")
    def check_new_value(self) -> Self:
        match self.field:
            case AmendedField.START_AT | AmendedField.END_AT:
                _check_offset_time(self.new_value)
            case AmendedField.SERVICE_TYPE:
                SERVICE_TYPE_ADAPTER.validate_python(self.new_value)
            case AmendedField.INVOICE:
                _check_canonical_form(Invoice, self.new_value)
            case AmendedField.BILLING if self.new_value != "":
                _check_canonical_form(Billing, self.new_value)
            case AmendedField.VOID if self.new_value != "true":
                raise ValueError('newValue must be "true"')
        return self


def _check_offset_time(value: str) -> None:
    if not OFFSET_TIME_PATTERN.fullmatch(value):
        raise ValueError("newValue must have the form 2027-01-12T11:05:00.000+11:00")
    parse_instant(value)


def _check_canonical_form(schema: type[RequestModel], value: str) -> None:
    if serialise_canonically(schema.model_validate_json(value).dump_json_object()) != value:
        raise ValueError(f"newValue must be the canonical form of the {schema.__name__} object")
