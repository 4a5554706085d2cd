"""Backdrop and fabric textures, cut from the training photos or drawn procedurally."""

import random
from collections.abc import Callable

import cv2
import numpy as np

from compositing import create_solid_image, sample_colour
from dataset import Pixels, Sample, crop_backdrop, crop_fabric
from scenes import remove_garment
from shapes import draw_noise


def tile_patch(patch: Pixels, size: int, scale: float) -> Pixels:
    """Fill a `size` x `size` image with mirrored copies of `patch`, at a random angle."""
    angle = random.choice([0, 90, random.uniform(0, 180)]) + random.gauss(0, 3)
    matrix = cv2.getRotationMatrix2D((patch.shape[1] / 2, patch.shape[0] / 2), angle, scale)
    matrix[:, 2] += [random.uniform(0, size / 2), random.uniform(0, size / 2)]
    return np.asarray(cv2.warpAffine(patch, matrix, (size, size), borderMode=cv2.BORDER_REFLECT))


def draw_pattern(size: int) -> Pixels:
    """Draw a plain colour, stripes, checks or repeated motifs."""
    tile_size = 64
    tile = create_solid_image(tile_size, sample_colour())
    palette = [sample_colour() for _ in range(random.randint(1, 3))]
    kind = random.choice(["plain", "stripes", "stripes", "checks", "motifs", "motifs"])
    if kind in ("stripes", "checks"):
        for colour in palette:
            top = random.randrange(tile_size - 8)
            tile[top : top + random.randint(3, 32)] = colour
    if kind == "checks":
        tile = cv2.addWeighted(tile, 0.5, cv2.transpose(tile), 0.5, 0)
    if kind == "motifs":
        for _ in range(random.randint(1, 24)):
            centre = (random.randrange(tile_size), random.randrange(tile_size))
            axes = (random.randint(2, 14), random.randint(2, 14))
            thickness = random.choice([cv2.FILLED, cv2.FILLED, 2])
            cv2.ellipse(
                tile,
                centre,
                axes,
                random.uniform(0, 180),
                0,
                360,
                random.choice(palette),
                thickness,
            )
    period = max(3, int(size * 2 ** random.uniform(-6, 0.5)))
    return tile_patch(cv2.resize(tile, (period, period), interpolation=cv2.INTER_AREA), size, 1)


def draw_organic_pattern(size: int) -> Pixels:
    """Colour the contour bands of smooth noise, like a floral, camouflage or marble print."""
    noise = draw_noise(size, int(2 ** random.uniform(2, 5.5)))
    colours = [sample_colour() for _ in range(random.randint(2, 4))]
    bands = np.array([random.choices(colours, k=random.randint(3, 8))], np.uint8)
    palette = cv2.resize(bands, (256, 1), interpolation=cv2.INTER_NEAREST)
    return tile_patch(cv2.LUT(cv2.merge([noise] * 3), palette), size, random.uniform(0.6, 1))


class PatchSampler:
    """Samples patches, favouring large and strongly patterned ones from heavily weighted photos."""

    def __init__(self, samples: list[Sample], extract: Callable[[Sample], Pixels | None]) -> None:
        self.patches: list[Pixels] = []
        weights = []
        for sample in samples:
            patch = extract(sample)
            if patch is not None:
                self.patches.append(np.ascontiguousarray(patch))
                contrast = 5 + cv2.meanStdDev(patch)[1].mean()
                weights.append(contrast * patch.size**0.5 * sample.sampling_weight)
        self.cumulative_weights = np.cumsum(weights).tolist()

    def sample_patch(self) -> Pixels:
        return random.choices(self.patches, cum_weights=self.cumulative_weights)[0]

    def sample_texture(self, size: int) -> Pixels:
        return tile_patch(self.sample_patch(), size, random.uniform(0.6, 1.7))


class TextureLibrary:
    def __init__(self, samples: list[Sample]) -> None:
        self.scenes = PatchSampler(samples, remove_garment)
        self.backdrops = PatchSampler(samples, crop_backdrop)
        self.fabrics = PatchSampler(samples, crop_fabric)
        self.sources = [
            self.scenes.sample_texture,
            self.backdrops.sample_texture,
            self.fabrics.sample_texture,
            draw_pattern,
            draw_organic_pattern,
        ]

    def sample_backdrop(self, size: int) -> Pixels:
        return random.choices(self.sources, [0.45, 0.22, 0.19, 0.09, 0.05])[0](size)

    def sample_fabric(self, size: int) -> Pixels:
        return random.choices(self.sources, [0.05, 0.1, 0.47, 0.28, 0.1])[0](size)
