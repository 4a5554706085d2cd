"""Model-labelled polygons that correct the masks of the photos in corrections.csv."""

import csv
from collections import defaultdict
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

CORRECTIONS_PATH = Path(__file__).with_name("corrections.csv")


class Region(StrEnum):
    """What a polygon contains. A photo's OUTLINE polygons replace its whole mask."""

    GARMENT = "garment"
    BACKDROP = "backdrop"
    OUTLINE = "outline"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class Correction:
    """`polygon` holds (x, y) pixels of the photo at 400 px on the short side."""

    region: Region
    polygon: NDArray[np.int32]


def read_corrections() -> dict[str, list[Correction]]:
    """Return the corrections by photo name, in the order in which they apply."""
    corrections = defaultdict(list)
    with CORRECTIONS_PATH.open() as file:
        for row in csv.DictReader(file):
            polygon = np.array(row["polygon"].split(), np.int32).reshape(-1, 2)
            corrections[row["name"]].append(Correction(Region(row["region"]), polygon))
    return dict(corrections)
