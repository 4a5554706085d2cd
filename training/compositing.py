"""Pixel operations that the augmentation steps share."""

import random

import cv2
import numpy as np

from dataset import Pixels

Colour = tuple[int, ...]


def sample_colour() -> Colour:
    grey = random.uniform(10, 245)
    saturation = random.random()
    return tuple(int(grey + saturation * (random.uniform(0, 255) - grey)) for _ in range(3))


def jitter_colour(colour: Colour) -> Colour:
    offset = random.gauss(0, 14)
    return tuple(int(np.clip(value + offset + random.gauss(0, 5), 0, 255)) for value in colour)


def compute_mean_colour(photo: Pixels, region: Pixels | None = None) -> Colour:
    return tuple(int(value) for value in cv2.mean(photo, region)[:3])


def create_solid_image(size: int, colour: Colour) -> Pixels:
    return np.asarray(cv2.merge([np.full((size, size), value, np.uint8) for value in colour]))


def blend_images(foreground: Pixels, background: Pixels, alpha: Pixels) -> Pixels:
    weights = alpha.astype(np.float32) / 255
    return np.asarray(cv2.blendLinear(foreground, background, weights, 1 - weights))


def apply_shading(photo: Pixels, shading: Pixels) -> Pixels:
    """Multiply `photo` by a greyscale map in which 128 is neutral."""
    return np.asarray(cv2.multiply(photo, cv2.merge([shading] * 3), scale=1 / 128))


def recolour_image(photo: Pixels, source: Colour, target: Colour) -> Pixels:
    """Map `source` to `target`, scaling the texture's contrast with its brightness."""
    gain = np.clip((np.mean(target) + 40) / (np.mean(source) + 40), 0.35, 2)
    offsets = np.array(target) - gain * np.array(source)
    return np.asarray(cv2.transform(photo, np.column_stack([gain * np.eye(3), offsets])))


def cast_shadow(backdrop: Pixels, mask: Pixels) -> Pixels:
    size = mask.shape[0]
    distance = size * random.choice([0.003, 0.006, 0.01, 0.02, 0.035])
    matrix = np.array([[1, 0, random.gauss(0, distance)], [0, 1, random.gauss(0, distance)]])
    kernel_size = 2 * int(distance * random.uniform(0.1, 2)) + 3
    shadow = cv2.blur(cv2.warpAffine(mask, matrix, (size, size)), (kernel_size, kernel_size))
    return apply_shading(
        backdrop, 128 - cv2.convertScaleAbs(shadow, alpha=random.uniform(0.03, 0.36))
    )
