"""Turns the labelled photos into the hard cases that they lack."""

import random

import cv2
import numpy as np

from backdrops import (
    add_clutter,
    add_surround,
    create_backdrop,
    sample_garment_colour,
    vary_surface_colour,
)
from camera import simulate_camera
from compositing import blend_images, cast_shadow, compute_mean_colour
from dataset import Pixels, Sample, resize_square
from geometry import transform_geometry
from restyling import add_straps, restyle_garment
from textures import TextureLibrary


def composite_garment(
    photo: Pixels, mask: Pixels, textures: TextureLibrary, *, is_pasted: bool
) -> tuple[Pixels, Pixels]:
    """Return the photo and mask of the restyled garment over its own or a new backdrop."""
    garment_colour = sample_garment_colour(photo, mask)
    backdrop = photo
    if is_pasted:
        backdrop = vary_surface_colour(create_backdrop(photo.shape[0], textures), garment_colour)
    backdrop_colour = compute_mean_colour(backdrop, 255 - mask)
    if random.random() < 0.25:
        backdrop = add_surround(backdrop, textures)
    if random.random() < 0.35:
        backdrop = add_clutter(backdrop, garment_colour, textures)
    if random.random() < 0.06:
        photo, mask = add_straps(photo, mask)
    if is_pasted or random.random() < 0.35:
        backdrop = cast_shadow(backdrop, mask)
    garment = restyle_garment(photo, mask, backdrop_colour, textures)
    # Squaring the alpha drops the rim of the old backdrop, which would give the outline away.
    return blend_images(garment, backdrop, cv2.multiply(mask, mask, scale=1 / 255)), mask


def augment_sample(sample: Sample, size: int, textures: TextureLibrary) -> Sample:
    # Compositing needs a label with almost no ignored pixels.
    is_composited = cv2.mean(sample.label)[1] > 250 and random.random() < 0.8
    is_pasted = is_composited and random.random() < 0.65
    transformed = transform_geometry(sample, size, is_pasted=is_pasted)
    photo, mask = transformed.photo, cv2.extractChannel(transformed.label, 0)
    if is_composited and mask.max() > 127:
        photo, mask = composite_garment(photo, mask, textures, is_pasted=is_pasted)
    return Sample(simulate_camera(photo), np.dstack([mask, transformed.label[..., 1]]))


def create_negative_sample(size: int, textures: TextureLibrary) -> Sample:
    """Create an all-backdrop or all-fabric photo. Its zero loss weight trains only presence."""
    if random.random() < 0.45:
        photo = create_backdrop(size, textures)
    else:
        patch = random.choice([textures.backdrops, textures.fabrics]).sample_patch()
        height, width = (
            int(min(side, 1.5 * min(patch.shape[:2])) * random.uniform(0.6, 1))
            for side in patch.shape[:2]
        )
        top, left = (
            random.randint(0, patch.shape[0] - height),
            random.randint(0, patch.shape[1] - width),
        )
        photo = resize_square(patch[top : top + height, left : left + width], size)
    return Sample(simulate_camera(photo), np.zeros((size, size, 2), np.uint8))
