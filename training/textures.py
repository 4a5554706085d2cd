"""Backdrop and fabric textures, cut from the training photos or drawn procedurally."""

import random
import string

import cv2
import numpy as np

from dataset import Pixels, Sample, crop_backdrop, crop_fabric


def sample_colour() -> tuple[int, ...]:
    grey = random.uniform(10, 245)
    saturation = random.random()
    return tuple(int(grey + saturation * (random.uniform(0, 255) - grey)) for _ in range(3))


def create_solid_image(size: int, colour: tuple[int, ...]) -> Pixels:
    return np.asarray(cv2.merge([np.full((size, size), value, np.uint8) for value in colour]))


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


def draw_print_mask(size: int) -> Pixels:
    """Draw the shape of a chest print: a panel, an oval or lettering."""
    mask = np.zeros((size, size), np.uint8)
    x, y = (int(size * random.uniform(0.35, 0.65)) for _ in range(2))
    radius_x, radius_y = (int(size * random.uniform(0.05, 0.2)) for _ in range(2))
    kind = random.choice(["panel", "oval", "lettering"])
    if kind == "panel":
        mask[y - radius_y : y + radius_y, x - radius_x : x + radius_x] = 255
    elif kind == "oval":
        cv2.ellipse(mask, (x, y), (radius_x, radius_y), 0, 0, 360, 255, cv2.FILLED, cv2.LINE_AA)
    else:
        text = "".join(random.choices(string.ascii_uppercase, k=5))
        cv2.putText(mask, text, (x - size // 5, y), cv2.FONT_HERSHEY_DUPLEX, size / 220, 255, 3)
    return mask


def draw_colour_block_mask(garment_mask: Pixels) -> Pixels:
    """Draw the region of a second fabric, such as a waistband, both sleeves, a lining or a sole."""
    size = garment_mask.shape[0]
    left, top, width, height = cv2.boundingRect(cv2.compare(garment_mask, 127, cv2.CMP_GT))
    mask = np.zeros_like(garment_mask)
    depth = int(height * 2 ** random.uniform(-4, -0.8))
    kind = random.choice(["band", "top", "bottom", "lining", "edge", "sleeves"])
    if kind == "band":
        start = top + int(height * random.uniform(0.1, 0.7))
        mask[start : start + depth] = 255
    elif kind == "top":
        mask[: top + depth] = 255
    elif kind == "bottom":
        mask[top + height - depth :] = 255
    elif kind == "lining":
        x, half_width = left + width // 2, width * random.uniform(0.05, 0.22)
        base, apex = random.choice([top, top + height]), top + height * random.uniform(0.2, 0.7)
        corners = np.array([(x - half_width, base), (x + half_width, base), (x, apex)], np.int32)
        cv2.fillConvexPoly(mask, corners, 255, cv2.LINE_AA)
    elif kind == "edge":
        offset = np.random.normal(0, 0.04 * size, 2).astype(int)
        return 255 - np.roll(garment_mask, tuple(offset), axis=(0, 1))
    else:
        sleeve_width = int(width * random.uniform(0.08, 0.28))
        mask[:, : left + sleeve_width] = mask[:, left + width - sleeve_width :] = 255
    matrix = cv2.getRotationMatrix2D((size / 2, size / 2), random.gauss(0, 5), 1)
    return np.asarray(cv2.warpAffine(mask, matrix, (size, size), borderMode=cv2.BORDER_REPLICATE))


def draw_surround_mask(size: int) -> Pixels:
    """Draw the area around a rug, blanket or door that fills most of the frame."""
    left, top, right, bottom = np.random.uniform(-0.08, 0.17, 4)
    corners = np.array([[left, top], [1 - right, top], [1 - right, 1 - bottom], [left, 1 - bottom]])
    corners += np.random.normal(0, random.choice([0.025, 0.14]), corners.shape)
    mask = np.full((size, size), 255, np.uint8)
    cv2.fillConvexPoly(mask, (corners * size).astype(np.int32), 0, cv2.LINE_AA)
    return mask


def draw_strap_mask(garment_mask: Pixels) -> Pixels:
    """Draw two thin loops that rise from the garment's upper edge."""
    size = garment_mask.shape[0]
    is_garment = cv2.compare(garment_mask, 127, cv2.CMP_GT)
    left, _, width, _ = cv2.boundingRect(is_garment)
    mask = np.zeros_like(garment_mask)
    axes = (int(size * random.uniform(0, 0.05)), int(size * random.uniform(0.08, 0.22)))
    thickness = max(1, round(size * random.uniform(0.004, 0.02)))
    end_angle = random.choice([270, 450])
    for fraction in (0.3, 0.7):
        x = left + int(width * fraction)
        centre = (x, int(is_garment[:, x].argmax()))
        cv2.ellipse(
            mask, centre, axes, random.gauss(0, 15), 90, end_angle, 255, thickness, cv2.LINE_AA
        )
    return mask


class PatchSampler:
    """Samples patches, favouring large and strongly patterned ones."""

    def __init__(self, patches: list[Pixels | None]) -> None:
        self.patches = [np.ascontiguousarray(patch) for patch in patches if patch is not None]
        weights = [
            (5 + cv2.meanStdDev(patch)[1].mean()) * patch.size**0.5 for patch in self.patches
        ]
        self.cumulative_weights = np.cumsum(weights).tolist()

    def sample_patch(self) -> Pixels:
        return random.choices(self.patches, cum_weights=self.cumulative_weights)[0]

    def sample_texture(self, size: int) -> Pixels:
        return tile_patch(self.sample_patch(), size, random.uniform(0.7, 1.8))


class TextureLibrary:
    def __init__(self, samples: list[Sample]) -> None:
        self.backdrops = PatchSampler([crop_backdrop(sample) for sample in samples])
        self.fabrics = PatchSampler([crop_fabric(sample) for sample in samples])

    def sample_backdrop(self, size: int) -> Pixels:
        sources = [self.backdrops.sample_texture, self.fabrics.sample_texture, draw_pattern]
        return random.choices(sources, [0.58, 0.26, 0.16])[0](size)

    def sample_fabric(self, size: int) -> Pixels:
        sources = [self.backdrops.sample_texture, self.fabrics.sample_texture, draw_pattern]
        return random.choices(sources, [0.1, 0.5, 0.4])[0](size)
