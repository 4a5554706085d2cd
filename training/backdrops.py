"""Builds backdrops that are hard to tell from the garment in front of them."""

import random

import cv2
import numpy as np

from compositing import (
    Colour,
    blend_images,
    cast_shadow,
    compute_mean_colour,
    jitter_colour,
    recolour_image,
    sample_colour,
)
from dataset import Pixels
from shapes import draw_clutter_mask, draw_surround_mask
from textures import TextureLibrary


def create_backdrop(size: int, textures: TextureLibrary) -> Pixels:
    """Create a surface, sometimes with others at its edges, like the floor beside a bed."""
    backdrop = textures.sample_backdrop(size)
    for _ in range(random.choices([0, 1, 2], [0.7, 0.22, 0.08])[0]):
        region = np.zeros((size, size), np.uint8)
        length = size * random.choice([3, 3, random.uniform(0.1, 0.6)])
        box = (
            (size * random.random(), 0),
            (length, size * random.uniform(0.1, 0.5)),
            random.gauss(0, 7),
        )
        cv2.fillConvexPoly(region, cv2.boxPoints(box).astype(np.int32), 255, cv2.LINE_AA)
        rotated = np.ascontiguousarray(np.rot90(region, random.randrange(4)))
        backdrop = blend_images(textures.backdrops.sample_texture(size), backdrop, rotated)
    return backdrop


def sample_garment_colour(photo: Pixels, mask: Pixels) -> Colour:
    """Return the garment's mean colour, or an accent near its outline, such as a collar's."""
    mean_colour = compute_mean_colour(photo, mask)
    depth = cv2.distanceTransform(cv2.compare(mask, 127, cv2.CMP_GT), cv2.DIST_L1, 3)
    colours = cv2.blur(photo, (3, 3))[(depth > 3) & (depth < 9)].astype(int)
    if len(colours) == 0 or random.random() < 0.4:
        return mean_colour
    weights = np.linalg.norm(colours - mean_colour, axis=1) ** 3 + 1
    return tuple(colours[np.random.choice(len(colours), p=weights / weights.sum())].tolist())


def vary_surface_colour(surface: Pixels, garment_colour: Colour) -> Pixels:
    """Keep the colour of `surface`, match it to `garment_colour`, or draw a random one."""
    surface_colour = compute_mean_colour(surface)
    colours = [surface_colour, jitter_colour(garment_colour), sample_colour()]
    return recolour_image(surface, surface_colour, random.choices(colours, [0.45, 0.4, 0.15])[0])


def add_surround(backdrop: Pixels, textures: TextureLibrary) -> Pixels:
    """Enclose the backdrop in another surface, so that it has an outline of its own."""
    size = backdrop.shape[0]
    surface = cv2.convertScaleAbs(textures.sample_backdrop(size), alpha=random.uniform(0.15, 1.1))
    return blend_images(surface, backdrop, draw_surround_mask(size))


def add_clutter(backdrop: Pixels, garment_colour: Colour, textures: TextureLibrary) -> Pixels:
    size = backdrop.shape[0]
    for _ in range(random.randint(1, 3)):
        shape = draw_clutter_mask(size)
        surface = vary_surface_colour(textures.sample_backdrop(size), garment_colour)
        backdrop = blend_images(surface, cast_shadow(backdrop, shape), shape)
    return backdrop
