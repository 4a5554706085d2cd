"""Write a label for every photo, from its source mask or a predicted one, and its corrections.

Each output PNG holds the mask in its first channel and the loss weight in its second.
"""

import argparse
from pathlib import Path

import cv2
import numpy as np

from corrections import Correction, Region, read_corrections
from dataset import Pixels, read_photo, read_photo_index

MIN_COMPONENT_FRACTION = 0.1


def read_base_mask(data_directory: Path, prediction_directory: Path, name: str) -> Pixels:
    """Prefer the source mask. The result is empty for a photo that the cutout model rejected."""
    source_path = data_directory / "masks" / f"{name}.png"
    if source_path.exists():
        return np.asarray(cv2.imread(str(source_path), cv2.IMREAD_GRAYSCALE))
    height, width = read_photo(data_directory, name).shape[:2]
    prediction_path = prediction_directory / f"{name}.png"
    if not prediction_path.exists():
        return np.zeros((height, width), np.uint8)
    alpha = cv2.imread(str(prediction_path), cv2.IMREAD_UNCHANGED)[..., 3]
    return np.asarray(cv2.resize(alpha, (width, height), interpolation=cv2.INTER_AREA))


def binarise_mask(mask: Pixels) -> Pixels:
    """Make translucent fabric opaque, and drop components much smaller than the largest."""
    _, components, statistics, _ = cv2.connectedComponentsWithStats((mask > 127).astype(np.uint8))
    areas = statistics[1:, cv2.CC_STAT_AREA]
    is_kept = np.concatenate([[False], areas >= MIN_COMPONENT_FRACTION * areas.max(initial=0)])
    return np.asarray(is_kept[components] * 255, np.uint8)


def create_label(base_mask: Pixels, corrections: list[Correction]) -> Pixels | None:
    """Return None when neither `base_mask` nor an outline covers the whole garment."""
    has_outline = any(correction.region == Region.OUTLINE for correction in corrections)
    if not has_outline and not base_mask.any():
        return None
    mask = np.zeros_like(base_mask) if has_outline else binarise_mask(base_mask)
    weight = np.full_like(mask, 255)
    for correction in corrections:
        if correction.region == Region.UNKNOWN:
            cv2.fillPoly(weight, [correction.polygon], 0)
        else:
            value = 0 if correction.region == Region.BACKDROP else 255
            cv2.fillPoly(mask, [correction.polygon], value)
    return np.dstack([mask, weight, np.zeros_like(mask)])


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--data", type=Path, required=True, help="holds photos.csv, photos/, masks/"
    )
    parser.add_argument(
        "--predictions", type=Path, required=True, help="output of npm run check:cutout"
    )
    parser.add_argument("--output", type=Path, required=True, help="label directory to create")
    arguments = parser.parse_args()

    names = [row["name"] for row in read_photo_index(arguments.data)]
    corrections = read_corrections()
    if unknown_names := sorted(corrections.keys() - set(names)):
        raise ValueError(f"Corrected photos are missing from photos.csv: names={unknown_names}")
    arguments.output.mkdir(parents=True)
    for name in names:
        base_mask = read_base_mask(arguments.data, arguments.predictions, name)
        label = create_label(base_mask, corrections.get(name, []))
        if label is not None:
            cv2.imwrite(str(arguments.output / f"{name}.png"), label)
        else:
            print(f"Skipped photo with an empty mask: name={name}")


if __name__ == "__main__":
    main()
