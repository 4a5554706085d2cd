"""The coarse segmentation network and the edge refiner."""

from pathlib import Path
from typing import NamedTuple

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from dataset import Pixels
from encoder import ConvBlock, Encoder, InvertedResidual

INPUT_SIZE = 448
COARSE_SIZE = 256


def resize_features(features: Tensor, size: int) -> Tensor:
    return functional.interpolate(features, (size, size), mode="bilinear", align_corners=False)


def stack_pixels(images: list[Pixels]) -> Tensor:
    """Stack HWC uint8 arrays into a channels-last NCHW batch in [0, 1]."""
    return torch.from_numpy(np.stack(images)).permute(0, 3, 1, 2).float().div_(255)


def stack_photos(photos: list[Pixels]) -> Tensor:
    """Stack RGB photos into a batch in the networks' input range, [-1, 1]."""
    return stack_pixels(photos).mul_(2).sub_(1)


class SelfAttention(nn.Module):
    """Lets distant regions, such as a sleeve and a hem or two corners of a rug, be compared."""

    HEAD_CHANNELS = 32

    def __init__(self, channels: int) -> None:
        super().__init__()
        self.query = ConvBlock(channels, channels, has_activation=False)
        self.key = ConvBlock(channels, channels, has_activation=False)
        self.value = nn.Conv2d(channels, channels, 1)
        self.projection = ConvBlock(channels, channels, has_activation=False)
        nn.init.constant_(self.projection.norm.weight, 0.2)

    def forward(self, features: Tensor) -> Tensor:
        head_shape = (-1, self.HEAD_CHANNELS, features.shape[2] * features.shape[3])
        query = self.query(features).reshape(head_shape) * self.HEAD_CHANNELS**-0.5
        key = self.key(features).reshape(head_shape)
        value = self.value(features).reshape(head_shape)
        weights = (query.transpose(1, 2) @ key).softmax(dim=-1)
        attended = (weights @ value.transpose(1, 2)).transpose(1, 2).reshape(features.shape)
        return features + self.projection(attended)


class ResidualBlock(nn.Module):
    def __init__(self, channels: int) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            ConvBlock(channels, channels, 3), ConvBlock(channels, channels, 3, has_activation=False)
        )

    def forward(self, features: Tensor) -> Tensor:
        return features + self.layers(features)


class SkipFusion(nn.Module):
    """Upsamples decoder features and adds the encoder's features of that stride."""

    def __init__(self, in_channels: int, skip_channels: int, out_channels: int) -> None:
        super().__init__()
        self.decoder_projection = ConvBlock(in_channels, out_channels, has_activation=False)
        self.skip_projection = ConvBlock(skip_channels, out_channels, has_activation=False)

    def forward(self, features: Tensor, skip: Tensor) -> Tensor:
        upsampled = resize_features(self.decoder_projection(features), skip.shape[-1])
        return functional.relu(upsampled + self.skip_projection(skip))


class CoarseLogits(NamedTuple):
    mask: Tensor
    auxiliary_mask: Tensor
    presence: Tensor


class CoarseNetwork(nn.Module):
    """Predicts a half-resolution mask, and whether the photo shows a garment's outline at all."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder = Encoder()
        self.decoder32 = nn.Sequential(
            ConvBlock(160, 128, has_activation=False),
            SelfAttention(128),
            InvertedResidual(128, 128, expansion=3),
        )
        self.fusion16 = SkipFusion(128, 96, 96)
        self.decoder16 = nn.Sequential(
            SelfAttention(96),
            InvertedResidual(96, 96, expansion=3),
            SelfAttention(96),
            InvertedResidual(96, 96, expansion=3),
        )
        self.fusion8 = SkipFusion(96, 32, 64)
        self.decoder8 = nn.Sequential(ConvBlock(64, 48, 3), ConvBlock(48, 48, 3), ResidualBlock(48))
        # The encoder's frozen layers were trained for detection, not for faint edges.
        self.detail4 = nn.Sequential(
            ConvBlock(3, 16, 3, stride=2), ConvBlock(16, 24, 3, stride=2, has_activation=False)
        )
        self.fusion4 = SkipFusion(48, 24, 32)
        self.decoder4 = nn.Sequential(ConvBlock(32, 16, 3), ResidualBlock(16))
        self.mask_head = nn.ConvTranspose2d(16, 1, 2, stride=2)
        # Equal weights for the four output pixels of each cell avoid checkerboard artefacts.
        with torch.no_grad():
            self.mask_head.weight.copy_(torch.tensor([0.5, -0.5]).repeat(8).view(16, 1, 1, 1))
        self.auxiliary_head = nn.Conv2d(96, 1, 1)
        self.presence_features = ConvBlock(128, 64)
        self.presence_head = nn.Conv2d(64, 1, 1)

    def forward(self, images: Tensor) -> CoarseLogits:
        stride4, stride8, stride16, stride32 = self.encoder(images)
        decoded32 = self.decoder32(stride32)
        decoded16 = self.decoder16(self.fusion16(decoded32, stride16))
        decoded8 = self.decoder8(self.fusion8(decoded16, stride8))
        decoded4 = self.decoder4(self.fusion4(decoded8, stride4 + self.detail4(images)))
        pooled = self.presence_features(decoded32).mean(dim=(2, 3), keepdim=True)
        return CoarseLogits(
            self.mask_head(decoded4), self.auxiliary_head(decoded16), self.presence_head(pooled)
        )


class EdgeRefiner(nn.Module):
    """Corrects upsampled coarse logits from the full-resolution photo; fully convolutional."""

    def __init__(self) -> None:
        super().__init__()
        self.encoder2 = ConvBlock(4, 8, 3, stride=2)
        self.encoder4 = nn.Sequential(
            ConvBlock(8, 24, 3, stride=2),
            InvertedResidual(24, 24, expansion=2),
            InvertedResidual(24, 24, expansion=2),
        )
        self.fusion2 = SkipFusion(24, 8, 8)
        self.decoder2 = ConvBlock(8, 8, 3)
        self.head = nn.ConvTranspose2d(8, 1, 2, stride=2)
        nn.init.zeros_(self.head.weight)
        nn.init.zeros_(self.head.bias)

    def forward(self, images: Tensor, logits: Tensor) -> Tensor:
        stride2 = self.encoder2(torch.cat([images, torch.tanh(logits * 0.25)], dim=1))
        return logits + self.head(self.decoder2(self.fusion2(self.encoder4(stride2), stride2)))


def load_coarse_network(checkpoint_path: Path) -> CoarseNetwork:
    network = CoarseNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    network.to(memory_format=torch.channels_last).eval()
    return network
