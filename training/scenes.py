"""Removes the garment from a photo, which leaves a real room to paste other garments into."""

import cv2
import numpy as np
from numpy.typing import NDArray

from compositing import blend_images
from dataset import Pixels, Sample, crop_backdrop, resize_square

ILLUMINATION_SIZE = 32


def estimate_illumination(photo: Pixels, hole: Pixels) -> NDArray[np.float32]:
    """Return the low frequencies of `photo`, continued across the nonzero pixels of `hole`."""
    small_photo, small_hole = (resize_square(image, ILLUMINATION_SIZE) for image in (photo, hole))
    filled = cv2.blur(cv2.inpaint(small_photo, small_hole, 3, cv2.INPAINT_TELEA), (5, 5))
    return resize_square(filled, photo.shape[0]).astype(np.float32)


def remove_garment(sample: Sample) -> Pixels | None:
    """Cover the garment with the backdrop's texture. Return None when too little of it shows."""
    patch = crop_backdrop(sample)
    if patch is None:
        return None
    size = sample.photo.shape[0]
    margin = size // 20
    # The margin also covers the garment's contact shadow.
    covered = np.maximum(sample.label[..., 0], 255 - sample.label[..., 1])
    hole = cv2.dilate(covered, np.ones((margin, margin), np.uint8))
    height, width = patch.shape[:2]
    texture = cv2.copyMakeBorder(patch, 0, size - height, 0, size - width, cv2.BORDER_REFLECT)
    detail = texture - estimate_illumination(texture, np.zeros_like(hole))
    fill = (estimate_illumination(sample.photo, hole) + detail).clip(0, 255).astype(np.uint8)
    return blend_images(fill, sample.photo, cv2.blur(hole, (margin // 2, margin // 2)))
