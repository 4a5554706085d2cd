"""The training loss and the validation metric."""

import cv2
import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from dataset import Sample
from network import CoarseNetwork, resize_features, stack_photos

MAX_CLEAN_ERROR = 0.02


def compute_mask_loss(logits: Tensor, labels: Tensor) -> Tensor:
    """Weighted cross-entropy plus soft IoU, with `labels` pooled to the size of `logits`."""
    target, weight = (
        functional.avg_pool2d(labels, labels.shape[-1] // logits.shape[-1])
        .contiguous()
        .split(1, dim=1)
    )
    # Pixels that differ from their neighbourhood, such as straps and narrow gaps, count more.
    emphasis = (
        1 + 6 * (functional.avg_pool2d(target, 5, 1, 2, count_include_pad=False) - target).abs()
    )
    cross_entropy = functional.binary_cross_entropy_with_logits(logits, target, weight * emphasis)
    probability = logits.sigmoid()
    intersection = (probability * target * weight).sum(dim=(1, 2, 3))
    union = ((probability + target) * weight).sum(dim=(1, 2, 3)) - intersection
    return cross_entropy + (1 - (intersection + 1) / (union + 1)).mean()


@torch.no_grad()
def validate_network(network: CoarseNetwork, samples: list[Sample]) -> str:
    """Summarise the area wrongly kept or lost away from the outline, relative to the garment's."""
    errors = []
    for sample in samples:
        logits = network(stack_photos([sample.photo])).mask
        is_kept = resize_features(logits, sample.photo.shape[0])[0, 0].numpy() > 0
        mask = cv2.extractChannel(sample.label, 0)
        inside, outside = cv2.erode(mask, None) > 127, cv2.dilate(mask, None) < 128
        errors.append(((~is_kept)[inside].sum() + is_kept[outside].sum()) / inside.sum())
    clean_count = sum(error <= MAX_CLEAN_ERROR for error in errors)
    return f"{clean_count} of {len(errors)} clean, mean error {np.mean(errors):.2%}"
