"""Gives a real garment other colours, fabrics, prints and straps."""

import random

import cv2
import numpy as np

from compositing import (
    Colour,
    apply_shading,
    blend_images,
    compute_mean_colour,
    create_solid_image,
    jitter_colour,
    recolour_image,
    sample_colour,
)
from dataset import Pixels
from shapes import (
    draw_colour_block_mask,
    draw_extremity_mask,
    draw_neck_mask,
    draw_print_mask,
    draw_strap_mask,
)
from textures import TextureLibrary


def extract_folds(photo: Pixels, mask: Pixels) -> Pixels:
    """Return the garment's luminance as a shading map, neutral outside the mask."""
    grey = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    interior = cv2.erode(cv2.compare(mask, 250, cv2.CMP_GT), None)
    mean, deviation = (value.item() for value in cv2.meanStdDev(grey, mask=interior))
    gain = min(128 / (mean + 30), random.uniform(6, 18) / (deviation + 1))
    return np.where(
        interior, cv2.addWeighted(grey, gain, grey, 0, 128 - gain * mean), np.uint8(122)
    )


def restyle_region(
    photo: Pixels, region: Pixels, backdrop_colour: Colour, textures: TextureLibrary
) -> Pixels:
    """Dye `region` or replace its fabric, often in nearly `backdrop_colour`."""
    colour = jitter_colour(backdrop_colour) if random.random() < 0.45 else sample_colour()
    if random.random() < 0.5:
        fabric = recolour_image(photo, compute_mean_colour(photo, region), colour)
        return blend_images(fabric, photo, region)
    fabric = textures.sample_fabric(photo.shape[0])
    if random.random() < 0.4:
        fabric = recolour_image(fabric, compute_mean_colour(fabric), colour)
    return blend_images(apply_shading(fabric, extract_folds(photo, region)), photo, region)


def restyle_garment(
    photo: Pixels, mask: Pixels, backdrop_colour: Colour, textures: TextureLibrary
) -> Pixels:
    """Randomly restyle the whole garment, parts of it and a print."""
    size = photo.shape[0]
    if random.random() < 0.2:
        photo = restyle_region(photo, mask, backdrop_colour, textures)
    part_probabilities = {
        draw_colour_block_mask: 0.3,
        draw_neck_mask: 0.15,
        draw_extremity_mask: 0.1,
    }
    for draw_part, probability in part_probabilities.items():
        if random.random() < probability:
            region = np.minimum(mask, draw_part(mask))
            photo = restyle_region(photo, region, backdrop_colour, textures)
    if random.random() < 0.18:
        interior = cv2.erode(mask, np.ones((size // 10, size // 10), np.uint8))
        region = np.minimum(interior, draw_print_mask(size))
        photo = restyle_region(photo, region, backdrop_colour, textures)
    return photo


def add_straps(photo: Pixels, mask: Pixels) -> tuple[Pixels, Pixels]:
    straps = draw_strap_mask(mask)
    fabric = create_solid_image(photo.shape[0], compute_mean_colour(photo, mask))
    return blend_images(fabric, photo, np.minimum(straps, 255 - mask)), np.maximum(mask, straps)
