"""Random changes of viewpoint and of the garment's shape."""

import random

import cv2
import numpy as np
from numpy.typing import NDArray

from dataset import Sample


def sample_source_coordinates(size: int, zoom: float) -> NDArray[np.float32]:
    """Map each output pixel to a source (x, y), with both frames spanning [-0.5, 0.5]."""
    angle = random.gauss(0, random.choice([4, 4, 14]))
    angle += random.choices([0, 90, 180, 270], [0.82, 0.07, 0.04, 0.07])[0]
    matrix = np.eye(3)
    matrix[:2] = cv2.getRotationMatrix2D((0, 0), angle, 1 / zoom)
    aspect = random.uniform(0.9, 1.1)
    matrix[:, :2] *= [random.choice([-1, 1]) * aspect, 1 / aspect]
    matrix[:2, 2] = np.random.normal(0, 0.03 + 0.15 * abs(1 - 1 / zoom), 2)
    matrix[2, :2] = np.random.normal(0, [0.08, 0.16])
    axis = (np.arange(size, dtype=np.float32) + 0.5) / size - 0.5
    coordinates = cv2.perspectiveTransform(np.dstack(np.meshgrid(axis, axis)), matrix)
    grid_size = random.randint(3, 6)
    displacement = np.random.normal(
        0, random.uniform(0, 0.1) / grid_size, (grid_size, grid_size, 2)
    )
    displacement = cv2.resize(displacement, (size, size), interpolation=cv2.INTER_CUBIC)
    return np.asarray(coordinates + displacement, np.float32)


def transform_geometry(sample: Sample, size: int, *, is_pasted: bool) -> Sample:
    """Warp `sample`. Only a pasted garment shrinks much, as its backdrop is replaced."""
    zoom = random.triangular(0.5, 1.3, 0.92) if is_pasted else random.triangular(0.9, 1.35, 0.98)
    coordinates = (sample_source_coordinates(size, zoom) + 0.5) * sample.photo.shape[0] - 0.5
    x, y = cv2.split(coordinates)
    photo = cv2.remap(sample.photo, x, y, cv2.INTER_LINEAR, borderMode=cv2.BORDER_REPLICATE)
    border_mode = cv2.BORDER_CONSTANT if is_pasted else cv2.BORDER_REPLICATE
    channels = [
        cv2.remap(channel, x, y, cv2.INTER_LINEAR, borderMode=border_mode, borderValue=value)
        for channel, value in zip(cv2.split(sample.label), (0, 255), strict=True)
    ]
    return Sample(photo, cv2.merge(channels))
