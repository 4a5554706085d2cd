"""Turns the easy, labelled photos into the hard cases that the labels lack."""

import random

import cv2
import numpy as np

from dataset import Pixels, Sample, resize_square
from textures import (
    TextureLibrary,
    create_solid_image,
    draw_colour_block_mask,
    draw_print_mask,
    draw_strap_mask,
    draw_surround_mask,
    sample_colour,
)


def blend_images(foreground: Pixels, background: Pixels, alpha: Pixels) -> Pixels:
    weights = alpha.astype(np.float32) / 255
    return np.asarray(cv2.blendLinear(foreground, background, weights, 1 - weights))


def apply_shading(photo: Pixels, shading: Pixels) -> Pixels:
    """Multiply `photo` by a greyscale map in which 128 is neutral."""
    return np.asarray(cv2.multiply(photo, cv2.merge([shading] * 3), scale=1 / 128))


def transform_geometry(sample: Sample, size: int, *, is_pasted: bool) -> Sample:
    """Apply an affine map. Only a pasted garment shrinks much, as its backdrop is replaced."""
    source_size = sample.photo.shape[0]
    zoom = random.triangular(0.4, 1.25, 0.95) if is_pasted else random.triangular(0.9, 1.35, 0.97)
    angle = random.gauss(0, 7) + random.choices([0, 90, 180, 270], [0.82, 0.07, 0.04, 0.07])[0]
    matrix = cv2.getRotationMatrix2D((0, 0), angle, zoom * size / source_size)
    matrix[0] *= random.choice([-1, 1]) * random.uniform(0.88, 1.12)
    matrix[0] += random.gauss(0, 0.06) * matrix[1]
    centre = np.array([random.gauss(0.5, 0.04 + 0.2 * max(0, 1 - zoom)) * size for _ in range(2)])
    matrix[:, 2] = centre - matrix[:, :2].sum(axis=1) * source_size / 2
    photo = cv2.warpAffine(sample.photo, matrix, (size, size), borderMode=cv2.BORDER_REPLICATE)
    border_mode = cv2.BORDER_CONSTANT if is_pasted else cv2.BORDER_REPLICATE
    channels = [
        cv2.warpAffine(channel, matrix, (size, size), borderMode=border_mode, borderValue=value)
        for channel, value in zip(cv2.split(sample.label), (0, 255), strict=True)
    ]
    return Sample(photo, cv2.merge(channels))


def extract_folds(photo: Pixels, mask: Pixels) -> Pixels:
    """Return the garment's luminance as a shading map, neutral outside the mask."""
    grey = cv2.cvtColor(photo, cv2.COLOR_RGB2GRAY)
    interior = cv2.erode(cv2.compare(mask, 250, cv2.CMP_GT), None)
    mean, deviation = (value.item() for value in cv2.meanStdDev(grey, mask=interior))
    gain = min(128 / (mean + 30), random.uniform(6, 18) / (deviation + 1))
    return np.where(
        interior, cv2.addWeighted(grey, gain, grey, 0, 128 - gain * mean), np.uint8(122)
    )


def restyle_garment(photo: Pixels, mask: Pixels, textures: TextureLibrary) -> Pixels:
    """Randomly match the backdrop's colour, or add a pattern, a second fabric or a print."""
    size = photo.shape[0]
    folds = extract_folds(photo, mask)
    offset = random.gauss(0, 16)
    backdrop_colour = tuple(
        int(np.clip(value + offset + random.gauss(0, 6), 0, 255))
        for value in cv2.mean(photo, cv2.compare(mask, 8, cv2.CMP_LT))[:3]
    )

    def sample_fabric() -> Pixels:
        if random.random() < 0.5:
            return apply_shading(textures.sample_fabric(size), folds)
        colour = backdrop_colour if random.random() < 0.65 else sample_colour()
        return apply_shading(create_solid_image(size, colour), folds)

    if random.random() < 0.22:
        photo = blend_images(sample_fabric(), photo, mask)
    if random.random() < 0.3:
        photo = blend_images(sample_fabric(), photo, np.minimum(mask, draw_colour_block_mask(mask)))
    if random.random() < 0.15:
        interior = cv2.erode(mask, np.ones((size // 10, size // 10), np.uint8))
        photo = blend_images(sample_fabric(), photo, np.minimum(interior, draw_print_mask(size)))
    return photo


def create_backdrop(size: int, textures: TextureLibrary) -> Pixels:
    """Create a surface, sometimes with others at its edges, like the floor beside a bed."""
    backdrop = textures.sample_backdrop(size)
    for _ in range(random.choices([0, 1, 2], [0.55, 0.3, 0.15])[0]):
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


def add_surround(photo: Pixels, mask: Pixels, textures: TextureLibrary) -> Pixels:
    """Enclose the backdrop in another surface, so that it has an outline of its own."""
    size = photo.shape[0]
    surface = cv2.convertScaleAbs(textures.sample_backdrop(size), alpha=random.uniform(0.15, 1.1))
    return blend_images(surface, photo, np.minimum(draw_surround_mask(size), 255 - mask))


def add_straps(photo: Pixels, mask: Pixels) -> tuple[Pixels, Pixels]:
    straps = draw_strap_mask(mask)
    colour = tuple(int(value) for value in cv2.mean(photo, mask)[:3])
    fabric = create_solid_image(photo.shape[0], colour)
    return blend_images(fabric, photo, np.minimum(straps, 255 - mask)), np.maximum(mask, straps)


def cast_shadow(backdrop: Pixels, mask: Pixels) -> Pixels:
    size = mask.shape[0]
    distance = size * random.choice([0.005, 0.01, 0.02, 0.035])
    matrix = np.array([[1, 0, random.gauss(0, distance)], [0, 1, random.gauss(0, distance)]])
    kernel_size = 2 * int(distance * random.uniform(0.1, 2)) + 3
    shadow = cv2.blur(cv2.warpAffine(mask, matrix, (size, size)), (kernel_size, kernel_size))
    return apply_shading(
        backdrop, 128 - cv2.convertScaleAbs(shadow, alpha=random.uniform(0.03, 0.36))
    )


def simulate_camera(photo: Pixels) -> Pixels:
    """Vary lighting, white balance, saturation, sharpness and compression."""
    size = photo.shape[0]
    if random.random() < 0.5:
        grid_size = random.randint(2, 5)
        lighting = np.random.randint(96, 150, (grid_size, grid_size), np.uint8)
        photo = apply_shading(
            photo, cv2.resize(lighting, (size, size), interpolation=cv2.INTER_CUBIC)
        )
    saturation = random.uniform(0.5, 1.35)
    matrix = saturation * np.eye(3) + (1 - saturation) / 3
    if random.random() < 0.2:
        matrix = np.random.permutation(matrix)
    matrix *= random.uniform(0.7, 1.2) * np.random.uniform(0.92, 1.08, (3, 1))
    photo = cv2.transform(photo, np.hstack([matrix, np.full((3, 1), random.uniform(-15, 20))]))
    if random.random() < 0.1:
        photo = resize_square(resize_square(photo, int(size * random.uniform(0.35, 0.8))), size)
    if random.random() < 0.25:
        _, encoded = cv2.imencode(".jpg", photo, [cv2.IMWRITE_JPEG_QUALITY, random.randint(55, 95)])
        photo = cv2.imdecode(encoded, cv2.IMREAD_COLOR)
    return photo


def augment_sample(sample: Sample, size: int, textures: TextureLibrary) -> Sample:
    # Compositing needs a label with almost no ignored pixels.
    is_composited = cv2.mean(sample.label)[1] > 250 and random.random() < 0.7
    is_pasted = is_composited and random.random() < 0.5
    transformed = transform_geometry(sample, size, is_pasted=is_pasted)
    photo, mask = transformed.photo, cv2.extractChannel(transformed.label, 0)
    if is_pasted:
        # Squaring the alpha drops the rim of the old backdrop, which would give the outline away.
        alpha = cv2.multiply(mask, mask, scale=1 / 255)
        photo = blend_images(photo, cast_shadow(create_backdrop(size, textures), mask), alpha)
    elif is_composited and random.random() < 0.35:
        photo = blend_images(photo, cast_shadow(photo, mask), mask)
    if is_composited:
        if random.random() < 0.25:
            photo = add_surround(photo, mask, textures)
        if random.random() < 0.08:
            photo, mask = add_straps(photo, mask)
        photo = restyle_garment(photo, mask, textures)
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
