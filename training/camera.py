"""Photometric changes to a whole photo. None reads the mask, so none reveals the outline."""

import random

import cv2
import numpy as np

from compositing import apply_shading
from dataset import Pixels, resize_square
from shapes import draw_blob_mask, draw_noise


def vary_lighting(photo: Pixels) -> Pixels:
    """Add uneven light, and sometimes the photographer's shadow or a patch of sunlight."""
    size = photo.shape[0]
    if random.random() < 0.5:
        photo = apply_shading(photo, draw_noise(size, random.randint(2, 5), low=88, high=156))
    if random.random() < 0.15:
        shading = np.where(draw_blob_mask(size), np.uint8(random.randint(60, 175)), np.uint8(128))
        kernel_size = random.randint(3, size // 8)
        photo = apply_shading(photo, cv2.blur(shading, (kernel_size, kernel_size)))
    return photo


def vary_colour(photo: Pixels) -> Pixels:
    """Vary saturation, hue, exposure, white balance and the tone curve."""
    saturation = random.triangular(0, 1.8, 1)
    matrix = saturation * np.eye(3) + (1 - saturation) / 3
    if random.random() < 0.35:
        grey_axis = np.full(3, 3**-0.5)
        matrix = cv2.Rodrigues(grey_axis * random.uniform(-np.pi, np.pi))[0] @ matrix
    matrix *= random.uniform(0.65, 1.25) * np.random.uniform(0.92, 1.08, (3, 1))
    photo = cv2.transform(photo, np.hstack([matrix, np.full((3, 1), random.uniform(-12, 20))]))
    tone_curve = 255 * np.linspace(0, 1, 256) ** (2 ** random.gauss(0, 0.28))
    return np.asarray(cv2.LUT(photo, tone_curve.round().astype(np.uint8)))


def vary_sharpness(photo: Pixels) -> Pixels:
    size = photo.shape[0]
    if random.random() < 0.12:
        photo = resize_square(resize_square(photo, int(size * random.uniform(0.4, 0.8))), size)
    if random.random() < 0.3:
        amount = random.uniform(0.2, 1.2)
        photo = cv2.addWeighted(photo, 1 + amount, cv2.blur(photo, (3, 3)), -amount, 0)
    if random.random() < 0.25:
        _, encoded = cv2.imencode(".jpg", photo, [cv2.IMWRITE_JPEG_QUALITY, random.randint(55, 95)])
        photo = cv2.imdecode(encoded, cv2.IMREAD_COLOR)
    return photo


def simulate_camera(photo: Pixels) -> Pixels:
    return vary_sharpness(vary_colour(vary_lighting(photo)))
