"""Train the edge refiner on full-resolution crops around the outline of coarse predictions."""

import argparse
import random
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from augmentation import augment_sample
from dataset import Sample, load_samples
from network import (
    COARSE_SIZE,
    INPUT_SIZE,
    CoarseNetwork,
    EdgeRefiner,
    load_coarse_network,
    resize_features,
    stack_photos,
    stack_pixels,
)
from textures import TextureLibrary

CROP_SIZE = 40
CROPS_PER_PHOTO = 40
BATCH_SIZE = 48
PEAK_LEARNING_RATE = 8e-3


@torch.no_grad()
def extract_crops(network: CoarseNetwork, sample: Sample) -> list[Tensor]:
    """Return float16 crops with six channels: RGB, coarse logits, mask and loss weight."""
    images = stack_photos([sample.photo])
    logits = network(resize_features(images, COARSE_SIZE)).mask
    channels = torch.cat(
        [images, resize_features(logits, INPUT_SIZE), stack_pixels([sample.label])], dim=1
    )[0]
    outline = np.argwhere(cv2.Canny(cv2.extractChannel(sample.label, 0), 100, 200))
    centres = np.random.permutation(outline)[:CROPS_PER_PHOTO]
    offsets = np.random.randint(CROP_SIZE // 4, CROP_SIZE * 3 // 4, centres.shape)
    origins = np.clip(centres - offsets, 0, INPUT_SIZE - CROP_SIZE)
    return [
        channels[:, top : top + CROP_SIZE, left : left + CROP_SIZE].half() for top, left in origins
    ]


def compute_crop_loss(refiner: EdgeRefiner, crops: list[Tensor]) -> Tensor:
    """Squared error, which unlike cross-entropy is not dominated by gross coarse errors."""
    batch = torch.stack(crops).float().contiguous(memory_format=torch.channels_last)
    images, logits, target, weight = batch.split([3, 1, 1, 1], dim=1)
    return ((refiner(images, logits).sigmoid() - target).square() * weight).mean()


def displace_logits(crop: Tensor) -> Tensor:
    """Shift the coarse logits by up to a pixel, so that the refiner must read the photo."""
    top, left = random.randrange(3), random.randrange(3)
    padded = functional.pad(crop[3:4], (1, 1, 1, 1), mode="replicate")
    return torch.cat(
        [crop[:3], padded[:, top : top + CROP_SIZE, left : left + CROP_SIZE], crop[4:]]
    )


@torch.no_grad()
def compute_validation_loss(refiner: EdgeRefiner, crops: list[Tensor]) -> float:
    batches = (crops[start : start + BATCH_SIZE] for start in range(0, len(crops), BATCH_SIZE))
    return float(np.mean([compute_crop_loss(refiner.eval(), batch).item() for batch in batches]))


def fit_refiner(refiner: EdgeRefiner, crops: list[Tensor], duration_seconds: float) -> None:
    optimizer = torch.optim.AdamW(refiner.train().parameters(), betas=(0.9, 0.99), fused=True)
    start_time = time.monotonic()
    while (progress := (time.monotonic() - start_time) / duration_seconds) < 1:
        optimizer.param_groups[0]["lr"] = PEAK_LEARNING_RATE * min(progress * 30, 1 - progress)
        optimizer.zero_grad()
        batch = [displace_logits(crop) for crop in random.sample(crops, BATCH_SIZE)]
        compute_crop_loss(refiner, batch).backward()
        optimizer.step()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--data", type=Path, required=True, help="holds photos.csv, photos/, masks/"
    )
    parser.add_argument("--coarse", type=Path, required=True, help="output of train_coarse.py")
    parser.add_argument("--output", type=Path, required=True, help="checkpoint to write")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument("--photo-count", type=int, default=1800)
    arguments = parser.parse_args()

    cv2.setNumThreads(0)
    torch.set_flush_denormal(True)
    network = load_coarse_network(arguments.coarse)
    # Pseudo-labels have the coarse network's own edges, so only the source masks are used.
    mask_directory = arguments.data / "masks"
    samples = random.sample(
        load_samples(arguments.data, mask_directory, "train", INPUT_SIZE), arguments.photo_count
    )
    textures = TextureLibrary(samples)
    crops = [
        crop
        for sample in samples
        for crop in extract_crops(network, augment_sample(sample, INPUT_SIZE, textures))
    ]
    validation_samples = load_samples(arguments.data, mask_directory, "validation", INPUT_SIZE)
    validation_crops = [
        crop for sample in validation_samples for crop in extract_crops(network, sample)
    ]

    refiner = EdgeRefiner()
    refiner.to(memory_format=torch.channels_last)
    print(
        f"Outline loss before: {compute_validation_loss(refiner, validation_crops):.5f}", flush=True
    )
    fit_refiner(refiner, crops, 60 * arguments.minutes)
    print(f"Outline loss after: {compute_validation_loss(refiner, validation_crops):.5f}")
    torch.save(refiner.state_dict(), arguments.output)


if __name__ == "__main__":
    main()
