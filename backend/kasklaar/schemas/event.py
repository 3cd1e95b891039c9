from uuid import UUID

from pydantic import BaseModel


class SubscribeMessage(BaseModel):
    token: str


class EventMessage(BaseModel):
    type: str
    entity_id: UUID
    shop_id: UUID | None
