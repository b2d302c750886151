"""Prints the text of the file in `argv[1]`, or nothing if the file is unreadable.

It runs as a short-lived process, so that OpenCV's memory is never held by an API process.
"""

import sys
from contextlib import suppress
from pathlib import Path

from pawlantern.documents.errors import DocumentError
from pawlantern.documents.reader import read_text

if __name__ == "__main__":
    with suppress(DocumentError):
        sys.stdout.buffer.write(read_text(Path(sys.argv[1])).encode())
