"""MobileNetV2 encoder, initialised from the Open Images detector in @mediapipe/objectron."""

import hashlib
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from ai_edge_litert import schema_py_generated as schema
from torch import Tensor, nn

# The detector follows a label map in objectron_solution_packed_assets.data.
DETECTOR_BYTE_OFFSET = 184
DETECTOR_SHA256 = "d0a5255bf8c4f5a0bc4240741a76c41d5e939f7655078f945f50ab53a9375da6"


class ConvBlock(nn.Module):
    """Convolution with optional batch normalisation and ReLU6."""

    def __init__(
        self,
        in_channels: int,
        out_channels: int,
        kernel_size: int = 1,
        *,
        stride: int = 1,
        groups: int = 1,
        has_norm: bool = True,
        has_activation: bool = True,
    ) -> None:
        super().__init__()
        self.conv = nn.Conv2d(
            in_channels,
            out_channels,
            kernel_size,
            stride,
            kernel_size // 2,
            groups=groups,
            bias=not has_norm,
        )
        self.norm = nn.BatchNorm2d(out_channels) if has_norm else nn.Identity()
        self.activation = nn.ReLU6(inplace=not has_norm) if has_activation else nn.Identity()

    def forward(self, features: Tensor) -> Tensor:
        return self.activation(self.norm(self.conv(features)))


class InvertedResidual(nn.Module):
    def __init__(
        self,
        in_channels: int,
        out_channels: int,
        *,
        stride: int = 1,
        expansion: int = 6,
        has_norm: bool = True,
    ) -> None:
        super().__init__()
        hidden = in_channels * expansion
        expand = [ConvBlock(in_channels, hidden, has_norm=has_norm)] if expansion > 1 else []
        self.layers = nn.Sequential(
            *expand,
            ConvBlock(hidden, hidden, 3, stride=stride, groups=hidden, has_norm=has_norm),
            ConvBlock(hidden, out_channels, has_norm=has_norm, has_activation=False),
        )
        self.has_shortcut = stride == 1 and in_channels == out_channels

    def forward(self, features: Tensor) -> Tensor:
        output = self.layers(features)
        return features + output if self.has_shortcut else output


class Encoder(nn.Module):
    """Maps RGB in [-1, 1] to features at strides 4, 8, 16 and 32."""

    def __init__(self) -> None:
        super().__init__()
        self.frozen4 = nn.Sequential(
            ConvBlock(3, 32, 3, stride=2, has_norm=False),
            InvertedResidual(32, 16, expansion=1, has_norm=False),
            InvertedResidual(16, 24, stride=2, has_norm=False),
            InvertedResidual(24, 24, has_norm=False),
        ).requires_grad_(False)
        self.frozen8 = InvertedResidual(24, 32, stride=2, has_norm=False).requires_grad_(False)
        self.stage8 = nn.Sequential(InvertedResidual(32, 32), InvertedResidual(32, 32))
        self.stage16 = nn.Sequential(
            InvertedResidual(32, 64, stride=2),
            *(InvertedResidual(64, 64) for _ in range(3)),
            InvertedResidual(64, 96),
            *(InvertedResidual(96, 96) for _ in range(2)),
        )
        self.stage32 = nn.Sequential(
            InvertedResidual(96, 160, stride=2), *(InvertedResidual(160, 160) for _ in range(2))
        )

    def forward(self, images: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        stride4 = self.frozen4(images)
        stride8 = self.stage8(self.frozen8(stride4))
        stride16 = self.stage16(stride8)
        return stride4, stride8, stride16, self.stage32(stride16)


def read_detector_convolutions(packed_assets_path: Path) -> Iterator[tuple[Tensor, Tensor]]:
    """Yield the OIHW weight and the bias of each backbone convolution, in execution order."""
    content = packed_assets_path.read_bytes()[DETECTOR_BYTE_OFFSET:]
    if hashlib.sha256(content).hexdigest() != DETECTOR_SHA256:
        raise ValueError(f"{packed_assets_path} has no detector with SHA-256 {DETECTOR_SHA256}")
    model = schema.ModelT.InitFromPackedBuf(content, 0)
    graph = model.subgraphs[0]
    codes = [max(code.builtinCode, code.deprecatedBuiltinCode) for code in model.operatorCodes]
    operators = [(codes[operator.opcodeIndex], operator) for operator in graph.operators]
    builtin = schema.BuiltinOperator
    float16_sources = {
        op.outputs[0]: op.inputs[0] for code, op in operators if code == builtin.DEQUANTIZE
    }
    detection_head_outputs = {op.inputs[0] for code, op in operators if code == builtin.RESHAPE}
    axis_orders = {builtin.CONV_2D: (0, 3, 1, 2), builtin.DEPTHWISE_CONV_2D: (3, 0, 1, 2)}

    def read_constant(tensor_index: int) -> Tensor:
        tensor = graph.tensors[float16_sources[tensor_index]]
        values = np.frombuffer(bytes(model.buffers[tensor.buffer].data), np.float16)
        return torch.from_numpy(values.astype(np.float32).reshape(tensor.shape))

    for code, operator in operators:
        if code in axis_orders and operator.outputs[0] not in detection_head_outputs:
            weight = read_constant(operator.inputs[1]).permute(axis_orders[code])
            yield weight, read_constant(operator.inputs[2])


@torch.no_grad()
def load_pretrained_weights(encoder: Encoder, packed_assets_path: Path, images: Tensor) -> None:
    """Copy the detector's weights into `encoder`.

    The detector's batch normalisation is folded into its convolutions. Each norm layer is
    calibrated on `images` so that the block computes the same function as the folded one.
    """
    blocks = [module for module in encoder.modules() if isinstance(module, ConvBlock)]
    parameters = dict(zip(blocks, read_detector_convolutions(packed_assets_path), strict=False))

    def initialise_block(block: ConvBlock, inputs: tuple[Tensor]) -> None:
        weight, bias = parameters[block]
        if isinstance(block.norm, nn.Identity):
            block.conv.weight.copy_(weight)
            block.conv.bias.copy_(bias)
            return
        # Unit-norm filters give every layer the same effective learning rate.
        filter_norms = weight.flatten(1).norm(dim=1).clamp(min=1e-6)
        block.conv.weight.copy_(weight / filter_norms.view(-1, 1, 1, 1))
        variance, mean = torch.var_mean(block.conv(inputs[0]), dim=(0, 2, 3))
        block.norm.running_mean.copy_(mean)
        block.norm.running_var.copy_(variance)
        block.norm.weight.copy_((variance + block.norm.eps).sqrt() * filter_norms)
        block.norm.bias.copy_(mean * filter_norms + bias)

    hooks = [block.register_forward_pre_hook(initialise_block) for block in blocks]
    encoder.eval()(images)
    for hook in hooks:
        hook.remove()
