"""Write the validation split as input directories for `npm run check:cutout`.

photos/ and masks/ hold the garments. backdrop/ and fabric/ hold crops that must be rejected.
"""

import argparse
import shutil
from pathlib import Path

import cv2

from dataset import Sample, crop_backdrop, crop_fabric, list_photo_names, read_label, read_photo

MIN_CROP_SIZE = 64


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--data", type=Path, required=True, help="holds photos.csv, photos/, masks/"
    )
    parser.add_argument("--labels", type=Path, required=True, help="output of relabel.py")
    parser.add_argument("--output", type=Path, required=True, help="directory to create")
    arguments = parser.parse_args()

    for directory_name in ("photos", "masks", "backdrop", "fabric"):
        (arguments.output / directory_name).mkdir(parents=True)
    for name in list_photo_names(arguments.data, "validation"):
        shutil.copy(arguments.data / "photos" / f"{name}.jpg", arguments.output / "photos")
        label_path = arguments.labels / f"{name}.png"
        if not label_path.exists():
            continue
        sample = Sample(read_photo(arguments.data, name), read_label(label_path))
        cv2.imwrite(str(arguments.output / "masks" / f"{name}.png"), sample.label[..., 0])
        for kind, crop in (("backdrop", crop_backdrop(sample)), ("fabric", crop_fabric(sample))):
            if crop is not None and min(crop.shape[:2]) >= MIN_CROP_SIZE:
                max_side = min(crop.shape[:2]) * 4 // 3
                pixels = cv2.cvtColor(crop[:max_side, :max_side], cv2.COLOR_RGB2BGR)
                cv2.imwrite(str(arguments.output / kind / f"{name}.jpg"), pixels)


if __name__ == "__main__":
    main()
