"""Camera frames: their quality, the hint that it gives, and the few that are worth keeping."""

import asyncio
from dataclasses import dataclass, field, replace
from io import BytesIO

from PIL import Image

from pawlantern.core.errors import ApiError, ErrorCode
from pawlantern.live_check.schemas import FrameCommand
from pawlantern.media.image_quality import (
    ANALYSIS_SIDE,
    ImageQuality,
    PhotoProblem,
    measure_image_quality,
)

MAX_FRAME_BYTES = 500 * 2**10
MAX_FRAME_PIXELS = 2_500_000
BEST_FRAME_COUNT = 2


@dataclass(frozen=True)
class Frame:
    jpeg: bytes
    quality: ImageQuality
    is_chosen: bool
    # False once the owner has been asked to point the camera somewhere else.
    is_on_target: bool = True

    @property
    def rank(self) -> tuple[bool, bool, bool, float]:
        is_clear = self.quality.problem is None
        return self.is_chosen, is_clear, self.is_on_target, self.quality.sharpness


def analyze_frame(command: FrameCommand) -> Frame:
    """Decode and measure a frame. This blocks for a few milliseconds, so it runs in a thread."""
    too_large_message = f"jpeg exceeds {MAX_FRAME_BYTES} bytes or {MAX_FRAME_PIXELS} pixels"
    if len(command.jpeg) > MAX_FRAME_BYTES:
        raise ApiError(ErrorCode.FILE_TOO_LARGE, too_large_message)
    try:
        with Image.open(BytesIO(command.jpeg), formats=["JPEG"]) as image:
            if image.width * image.height > MAX_FRAME_PIXELS:
                raise ApiError(ErrorCode.FILE_TOO_LARGE, too_large_message)
            # Decoding in gray at a reduced size halves the time.
            image.draft("L", (ANALYSIS_SIDE, ANALYSIS_SIDE))
            return Frame(command.jpeg, measure_image_quality(image), command.is_chosen)
    except (OSError, Image.DecompressionBombError) as error:
        raise ApiError(ErrorCode.FILE_UNREADABLE, "jpeg is not a readable JPEG image") from error


class LatestFrameBuffer:
    """Holds one frame that awaits analysis. A newer frame replaces it, so none ever queue."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[FrameCommand] = asyncio.Queue(maxsize=1)

    def put_frame(self, command: FrameCommand) -> None:
        if self._queue.full():
            waiting = self._queue.get_nowait()
            command = waiting if waiting.is_chosen and not command.is_chosen else command
        self._queue.put_nowait(command)

    async def take_frame(self) -> FrameCommand:
        return await self._queue.get()


class HintFilter:
    """Changes the hint only when two frames in a row agree, so that a moving hand causes none."""

    def __init__(self) -> None:
        self._hint: PhotoProblem | None = None
        self._previous_problem: PhotoProblem | None = None

    def update_hint(self, frame: Frame) -> PhotoProblem | None:
        problem = frame.quality.problem
        is_hint_obsolete = self._hint not in (problem, self._previous_problem)
        if frame.is_chosen or problem is self._previous_problem:
            self._hint = problem
        elif is_hint_obsolete:
            self._hint = None
        self._previous_problem = problem
        return self._hint


@dataclass
class BestFrames:
    """The best frames of one target, best first. Every other frame is discarded."""

    frames: list[Frame] = field(default_factory=list)

    def add_frame(self, frame: Frame) -> None:
        ranked_frames = sorted([*self.frames, frame], key=lambda item: item.rank, reverse=True)
        self.frames = ranked_frames[:BEST_FRAME_COUNT]

    def copy_for_new_target(self) -> "BestFrames":
        """The present frames remain as a fallback, until a clear one of the target arrives."""
        return BestFrames([replace(frame, is_on_target=False) for frame in self.frames])
