"""Reads photos and labels, and splits them by contributor."""

import csv
import zlib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path
from typing import Literal

import cv2
import numpy as np
from numpy.typing import NDArray

from corrections import read_corrections

Pixels = NDArray[np.uint8]
Split = Literal["train", "validation"]

VALIDATION_MODULUS = 5
MAX_PHOTOS_PER_VALIDATION_CONTRIBUTOR = 25
MIN_PATCH_SIZE = 24
# These kinds are rare and vary most in shape.
KIND_WEIGHTS = {"Shoes": 1.7, "Hat": 1.4}
# A photo whose mask needed a correction is a hard example.
CORRECTED_PHOTO_WEIGHT = 2
# A contributor's photos share a backdrop, so each counts for less as their number grows.
CONTRIBUTOR_WEIGHT_EXPONENT = -0.4


@dataclass(frozen=True)
class Sample:
    """An RGB photo and its label, whose two channels are the mask and the loss weight."""

    photo: Pixels
    label: Pixels
    sampling_weight: float = 1


def read_photo_index(data_directory: Path) -> list[dict[str, str]]:
    with (data_directory / "photos.csv").open() as file:
        return list(csv.DictReader(file))


def list_photo_names(data_directory: Path, split: Split) -> list[str]:
    rows = read_photo_index(data_directory)
    photo_counts = Counter(row["contributor"] for row in rows)
    validation_contributors = {
        contributor
        for contributor, photo_count in photo_counts.items()
        if photo_count <= MAX_PHOTOS_PER_VALIDATION_CONTRIBUTOR
        and zlib.crc32(contributor.encode()) % VALIDATION_MODULUS == 0
    }
    is_validation = split == "validation"
    return [
        row["name"]
        for row in rows
        if (row["contributor"] in validation_contributors) == is_validation
    ]


def compute_sampling_weights(data_directory: Path) -> dict[str, float]:
    rows = read_photo_index(data_directory)
    photo_counts = Counter(row["contributor"] for row in rows)
    corrections = read_corrections()
    return {
        row["name"]: KIND_WEIGHTS.get(row["kind"], 1)
        * (CORRECTED_PHOTO_WEIGHT if row["name"] in corrections else 1)
        * photo_counts[row["contributor"]] ** CONTRIBUTOR_WEIGHT_EXPONENT
        for row in rows
    }


def resize_square(pixels: Pixels, size: int) -> Pixels:
    interpolation = cv2.INTER_AREA if min(pixels.shape[:2]) > size else cv2.INTER_LINEAR
    return np.asarray(cv2.resize(pixels, (size, size), interpolation=interpolation))


def read_photo(data_directory: Path, name: str) -> Pixels:
    return np.asarray(
        cv2.imread(str(data_directory / "photos" / f"{name}.jpg"), cv2.IMREAD_COLOR_RGB)
    )


def read_label(path: Path) -> Pixels:
    """Read a greyscale source mask, or a label written by relabel.py."""
    pixels: Pixels = cv2.imread(str(path), cv2.IMREAD_UNCHANGED)
    if pixels.ndim == 3:
        return np.ascontiguousarray(pixels[..., :2])
    # Source masks leave some fabric translucent; doubling the contrast makes it opaque.
    mask = np.clip(pixels.astype(np.int16) * 2 - 128, 0, 255).astype(np.uint8)
    return np.dstack([mask, np.full_like(mask, 255)])


def load_samples(
    data_directory: Path, label_directory: Path, split: Split, size: int
) -> list[Sample]:
    """Load each photo of `split` that has a label, stretched to `size` x `size`."""
    sampling_weights = compute_sampling_weights(data_directory)
    label_paths = (
        label_directory / f"{name}.png" for name in list_photo_names(data_directory, split)
    )
    return [
        Sample(
            resize_square(read_photo(data_directory, path.stem), size),
            resize_square(read_label(path), size),
            sampling_weights[path.stem],
        )
        for path in label_paths
        if path.exists()
    ]


def crop_inside_region(photo: Pixels, region: NDArray[np.bool_]) -> Pixels | None:
    """Crop the largest square inside `region`, extended along one axis as far as it fits."""
    eroded = cv2.erode(region.astype(np.uint8), np.ones((7, 7), np.uint8))
    padded = np.pad(eroded, 1)
    _, distance, _, (x, y) = cv2.minMaxLoc(cv2.distanceTransform(padded, cv2.DIST_C, 3))
    radius = int(distance) - 1
    if 2 * radius < MIN_PATCH_SIZE:
        return None
    outside_rows = np.flatnonzero(~padded[:, x - radius : x + radius + 1].all(axis=1))
    top, bottom = outside_rows[outside_rows < y].max() + 1, outside_rows[outside_rows > y].min()
    outside_columns = np.flatnonzero(~padded[top:bottom].all(axis=0))
    left, right = (
        outside_columns[outside_columns < x].max() + 1,
        outside_columns[outside_columns > x].min(),
    )
    return photo[top - 1 : bottom - 1, left - 1 : right - 1]


def crop_backdrop(sample: Sample) -> Pixels | None:
    return crop_inside_region(
        sample.photo, (sample.label[..., 0] < 32) & (sample.label[..., 1] > 127)
    )


def crop_fabric(sample: Sample) -> Pixels | None:
    return crop_inside_region(sample.photo, sample.label[..., 0] > 223)
