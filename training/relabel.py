"""Repair the source masks and label the unmasked photos, with a coarse checkpoint as teacher.

Each output PNG holds the mask in its first channel and the loss weight in its second.
"""

import argparse
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import cv2
import numpy as np
import torch
from numpy.typing import NDArray

from dataset import Pixels, list_photo_names, read_label, read_photo, resize_square
from network import CoarseNetwork, load_coarse_network, stack_photos

Probabilities = NDArray[np.float32]
Region = NDArray[np.bool_]

# (input size, is mirrored) of each test-time augmentation.
TEACHER_VIEWS = ((160, False), (192, True), (224, False))
MIN_COMPONENT_FRACTION = 0.15
MAX_UNCERTAIN_FRACTION = 0.2


@torch.no_grad()
def predict_probabilities(network: CoarseNetwork, photo: Pixels) -> Probabilities:
    predictions = []
    for size, is_mirrored in TEACHER_VIEWS:
        images = stack_photos([resize_square(photo, size)])
        logits = network(images.flip(-1)).mask.flip(-1) if is_mirrored else network(images).mask
        predictions.append(cv2.resize(logits.sigmoid()[0, 0].numpy(), photo.shape[1::-1]))
    return np.asarray(np.mean(predictions, axis=0))


def remove_thin_areas(region: Region, width: int) -> Region:
    kernel = np.ones((width, width), np.uint8)
    return np.asarray(cv2.morphologyEx(region.astype(np.uint8), cv2.MORPH_OPEN, kernel) > 0)


def remove_small_components(probabilities: Probabilities) -> Probabilities:
    count, components, statistics, _ = cv2.connectedComponentsWithStats(
        (probabilities > 0.2).astype(np.uint8)
    )
    if count == 1:
        return probabilities
    areas = statistics[1:, cv2.CC_STAT_AREA]
    is_kept = np.concatenate([[False], areas >= MIN_COMPONENT_FRACTION * areas.max()])
    return np.asarray(probabilities * is_kept[components])


def create_pseudo_label(probabilities: Probabilities) -> Pixels | None:
    """Binarise the prediction and ignore its uncertain areas; None if those are too large."""
    probabilities = remove_small_components(probabilities)
    is_uncertain = remove_thin_areas(np.abs(probabilities - 0.5) < 0.25, 7)
    if is_uncertain.sum() >= MAX_UNCERTAIN_FRACTION * (probabilities > 0.5).sum():
        return None
    mask = np.clip((probabilities - 0.5) * 4 + 0.5, 0, 1)
    return (np.dstack([mask, ~is_uncertain]) * 255).astype(np.uint8)


def repair_label(label: Pixels, probabilities: Probabilities) -> Pixels:
    """Make translucent fabric opaque, and ignore areas that the teacher finds to be backdrop."""
    is_garment = cv2.erode(probabilities, np.ones((9, 9), np.uint8)) > 0.9
    is_backdrop = cv2.dilate(probabilities, np.ones((9, 9), np.uint8)) < 0.1
    mask, weight = label[..., 0].copy(), label[..., 1].copy()
    # Fully transparent pixels stay: they may be a narrow gap that the teacher cannot resolve.
    mask[is_garment & remove_thin_areas(mask > 0, 3)] = 255
    # Thin parts keep their weight: they may be straps that the teacher misses.
    weight[is_backdrop & remove_thin_areas(mask > 0, 11)] = 0
    return np.dstack([mask, weight])


def relabel_photo(
    network: CoarseNetwork, data_directory: Path, output_directory: Path, name: str
) -> bool:
    """Write the label of photo `name`, and return whether it has one."""
    probabilities = predict_probabilities(network, read_photo(data_directory, name))
    source_path = data_directory / "masks" / f"{name}.png"
    label = (
        repair_label(read_label(source_path), probabilities)
        if source_path.exists()
        else create_pseudo_label(probabilities)
    )
    if label is not None:
        cv2.imwrite(str(output_directory / f"{name}.png"), np.pad(label, ((0, 0), (0, 0), (0, 1))))
    return label is not None


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--data", type=Path, required=True, help="holds photos.csv, photos/, masks/"
    )
    parser.add_argument("--coarse", type=Path, required=True, help="output of train_coarse.py")
    parser.add_argument("--output", type=Path, required=True, help="label directory to create")
    parser.add_argument("--workers", type=int, default=2)
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    cv2.setNumThreads(0)
    network = load_coarse_network(arguments.coarse)
    arguments.output.mkdir(parents=True)
    names = list_photo_names(arguments.data, "train")
    relabel = partial(relabel_photo, network, arguments.data, arguments.output)
    with ThreadPoolExecutor(arguments.workers) as executor:
        label_count = sum(executor.map(relabel, names))
    print(f"Labelled {label_count} of {len(names)} training photos")


if __name__ == "__main__":
    main()
