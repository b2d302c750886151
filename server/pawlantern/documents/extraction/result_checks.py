"""Checks a measured value against its printed range and flag."""

import re

from pawlantern.documents.reading import Item, ResultFlag, ReviewReason

_PLAIN_NUMBER = re.compile(r"-?\d+(?:\.\d+)?")
_MAX_PLAUSIBLE_RANGE_MULTIPLE = 5


def check_result(item: Item, printed_range: str, *, is_from_ocr: bool) -> Item:
    """Return `item` with a flag from its range, or with the reason to doubt its value."""
    if not _PLAIN_NUMBER.fullmatch(item.value):
        return item
    flag = _compare_with_range(item, float(item.value))
    if is_from_ocr and (restored := _restore_decimal_point(item, printed_range)):
        reason = ReviewReason.DECIMAL_POINT_RESTORED
        flag = _compare_with_range(item, float(restored))
        return item.model_copy(update={"value": restored, "flag": flag, "review_reason": reason})
    has_range = item.range_low is not None or item.range_high is not None
    is_contradicted = item.flag in (ResultFlag.LOW, ResultFlag.HIGH) and item.flag is not flag
    is_far_out = (
        item.flag is None
        and item.range_high is not None
        and float(item.value) > _MAX_PLAUSIBLE_RANGE_MULTIPLE * item.range_high > 0
    )
    if is_from_ocr and has_range and (is_contradicted or is_far_out):
        return item.model_copy(update={"review_reason": ReviewReason.DISAGREES_WITH_RANGE})
    return item.model_copy(update={"flag": item.flag or flag})


def _compare_with_range(item: Item, value: float) -> ResultFlag | None:
    if item.range_low is not None and value < item.range_low:
        return ResultFlag.LOW
    if item.range_high is not None and value > item.range_high:
        return ResultFlag.HIGH
    return None


def _restore_decimal_point(item: Item, printed_range: str) -> str | None:
    """Turn 49 into 4.9 if the range has one decimal and only 4.9 agrees with the printed flag."""
    decimal_count = max(map(len, re.findall(r"[.,](\d+)", printed_range)), default=0)
    if "." in item.value or not 0 < decimal_count < len(item.value):
        return None
    restored = f"{item.value[:-decimal_count]}.{item.value[-decimal_count:]}"
    is_far_out = float(item.value) > 2 * (item.range_high or float("inf"))
    is_consistent = _compare_with_range(item, float(restored)) is item.flag
    return restored if is_far_out and is_consistent else None
