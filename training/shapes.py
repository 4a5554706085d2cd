"""Random masks for garment parts, prints, clutter and light."""

import random
import string

import cv2
import numpy as np

from dataset import Pixels


def draw_noise(size: int, grid_size: int, low: int = 0, high: int = 256) -> Pixels:
    """Interpolate a `grid_size` x `grid_size` grid of uniform random values in [`low`, `high`)."""
    grid = np.random.randint(low, high, (grid_size, grid_size), np.uint8)
    return np.asarray(cv2.resize(grid, (size, size), interpolation=cv2.INTER_CUBIC))


def draw_blob_mask(size: int) -> Pixels:
    return np.asarray(cv2.compare(draw_noise(size, random.randint(2, 5)), 160, cv2.CMP_GT))


def draw_print_mask(size: int) -> Pixels:
    """Draw the shape of a chest print: a panel, an oval or lettering."""
    mask = np.zeros((size, size), np.uint8)
    x, y = (int(size * random.uniform(0.35, 0.65)) for _ in range(2))
    radius_x, radius_y = (int(size * random.uniform(0.05, 0.3)) for _ in range(2))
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


def draw_neck_mask(garment_mask: Pixels) -> Pixels:
    """Draw the region of a collar, a hood or the lining that shows in a neck opening."""
    is_garment = cv2.compare(garment_mask, 127, cv2.CMP_GT)
    left, _, width, height = cv2.boundingRect(is_garment)
    x = left + width // 2
    centre = (x, int(is_garment[:, x].argmax()))
    axes = (int(width * random.uniform(0.08, 0.3)), int(height * random.uniform(0.06, 0.28)))
    mask = np.zeros_like(garment_mask)
    cv2.ellipse(mask, centre, axes, random.gauss(0, 6), 0, 360, 255, cv2.FILLED, cv2.LINE_AA)
    return mask


def draw_extremity_mask(garment_mask: Pixels) -> Pixels:
    """Cover one to three corners of the garment, such as cuffs, shoulders, toes or heels."""
    size = garment_mask.shape[0]
    mask = np.zeros_like(garment_mask)
    points = np.argwhere(garment_mask.T > 127)
    radius = int(size * random.uniform(0.05, 0.18))
    for direction in np.random.normal(0, 1, (random.randint(1, 3), 2)):
        corner = points[(points @ direction).argmax()]
        cv2.circle(mask, corner.tolist(), radius, 255, cv2.FILLED, cv2.LINE_AA)
    return mask


def draw_clutter_mask(size: int) -> Pixels:
    """Draw the shape of a box, a round object, or a rail or door frame that crosses the photo."""
    mask = np.zeros((size, size), np.uint8)
    centre = (size * random.random(), size * random.random())
    angle = random.choice([0, 90, random.uniform(0, 180)]) + random.gauss(0, 4)
    kind = random.choice(["box", "box", "oval", "bar", "bar"])
    if kind == "oval":
        diameter = size * 2 ** random.uniform(-4, -1.5)
        box = (centre, (diameter, diameter * random.uniform(0.6, 1)), angle)
        cv2.ellipse(mask, box, 255, random.choice([cv2.FILLED, cv2.FILLED, 3]), cv2.LINE_AA)
        return mask
    if kind == "box":
        extent = (size * random.uniform(0.1, 0.8), size * random.uniform(0.1, 0.5))
    else:
        extent = (size * 3, size * 2 ** random.uniform(-7, -2.5))
    corners = cv2.boxPoints((centre, extent, angle)) + np.random.normal(0, min(extent) / 14, (4, 2))
    cv2.fillConvexPoly(mask, corners.astype(np.int32), 255, cv2.LINE_AA)
    return mask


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
