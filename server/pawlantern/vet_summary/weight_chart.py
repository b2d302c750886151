"""The summary's line chart of weight over time."""

import math
from collections.abc import Sequence
from datetime import timedelta

from pawlantern.clinical.context import Weighing
from pawlantern.clinical.phrases import format_date
from pawlantern.vet_summary.page import BORDER, CAPTION_SIZE, PRIMARY, TEXT_MUTED, SummaryPage

PLOT_HEIGHT = 26
CHART_HEIGHT = PLOT_HEIGHT + 11
AXIS_WIDTH = 13
TICK_STEPS_KG = (0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50, 100)
MAX_TICK_INTERVAL_COUNT = 3
MAX_MARKER_COUNT = 40
# The axis covers at least this fraction of the weight, so that a small change looks small.
MIN_RELATIVE_SPAN = 0.1


def compute_ticks(values_kg: Sequence[float]) -> list[float]:
    """Return evenly spaced round values that enclose `values_kg`."""
    padding = max(0, max(values_kg) * MIN_RELATIVE_SPAN - (max(values_kg) - min(values_kg))) / 2
    low, high = min(values_kg) - padding, max(values_kg) + padding
    step = next(step for step in TICK_STEPS_KG if high - low <= step * MAX_TICK_INTERVAL_COUNT)
    return [index * step for index in range(math.floor(low / step), math.ceil(high / step) + 1)]


def draw_weight_chart(page: SummaryPage, weighings: Sequence[Weighing]) -> None:
    """`weighings` is newest first, and has at least two different dates."""
    ticks = compute_ticks([weighing.kg for weighing in weighings])
    first_date = weighings[-1].measured_on
    day_count = (weighings[0].measured_on - first_date).days
    left, width = page.l_margin + AXIS_WIDTH, page.epw - AXIS_WIDTH - 1
    bottom = page.y + 4 + PLOT_HEIGHT

    def get_x(day_offset: int) -> float:
        return left + width * day_offset / day_count

    def get_y(kg: float) -> float:
        return bottom - PLOT_HEIGHT * (kg - ticks[0]) / (ticks[-1] - ticks[0])

    page.use_style(CAPTION_SIZE, TEXT_MUTED)
    page.set_draw_color(BORDER)
    page.set_line_width(0.2)
    for tick in ticks:
        page.line(left, get_y(tick), left + width, get_y(tick))
        page.text(page.l_margin, get_y(tick) + 1, f"{round(tick, 2):g} kg")
    label_offsets = (0, day_count // 2, day_count) if day_count >= 4 else (0, day_count)
    for day_offset in label_offsets:
        label = format_date(first_date + timedelta(days=day_offset))
        shift = page.get_string_width(label) * day_offset / day_count
        page.text(get_x(day_offset) - shift, bottom + 5, label)

    points = [(get_x((item.measured_on - first_date).days), get_y(item.kg)) for item in weighings]
    with page.local_context(
        draw_color=PRIMARY, fill_color=PRIMARY, line_width=0.45, stroke_join_style="ROUND"
    ):
        page.polyline(points)
        for x, y in points if len(points) <= MAX_MARKER_COUNT else points[:1]:
            page.circle(x, y, 0.75, "F")
    page.set_y(page.y + CHART_HEIGHT)
