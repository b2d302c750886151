from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from pawlantern.chat.schemas import AnswerStatement, Citation
from pawlantern.clinical.nutrition.scan import FoodVerdict
from pawlantern.clinical.nutrition.table import IngredientRating
from pawlantern.core.client_ids import Creation
from pawlantern.core.pagination import Page
from pawlantern.core.schema import LongText, Schema, ShortText


class NutritionScanCreation(Creation):
    ingredients_text: LongText | None = None
    media_id: UUID | None = Field(
        default=None, description="A photo of the label, read when ingredientsText is empty."
    )
    product_name: ShortText | None = None

    @model_validator(mode="after")
    def require_label(self) -> Self:
        if not self.ingredients_text and self.media_id is None:
            raise ValueError("ingredientsText or mediaId is required")
        return self


class ScannedIngredient(Schema):
    name: str
    parent_name: str | None = Field(description="The ingredient in whose brackets it is listed.")
    rating: IngredientRating
    reason: str
    has_allergy_conflict: bool = Field(description="Also true for an unnamed possible source.")
    is_recognized: bool
    is_supplement: bool = Field(description="A vitamin, a mineral or a similar additive.")
    citation_indexes: list[int]


class ScanResult(Schema):
    verdict: FoodVerdict
    headline: str
    ingredients: list[ScannedIngredient] = Field(
        description="Allergy conflicts first, then avoid, caution and good, each in label order."
    )
    notes: list[AnswerStatement]
    citations: list[Citation]


class NutritionScanResponse(ScanResult):
    id: UUID
    pet_id: UUID
    product_name: str | None
    ingredients_text: str
    created_at: datetime


class NutritionScanPage(Page[NutritionScanResponse]):
    pass


class LabelReadingRequest(Schema):
    media_id: UUID


class LabelReading(Schema):
    ingredients_text: str
