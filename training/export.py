"""Convert the trained networks to the app's TFLite model and verify parity with PyTorch."""

import argparse
import tempfile
from pathlib import Path

import cv2
import litert_torch
import numpy as np
import torch
from ai_edge_litert.interpreter import Interpreter
from torch import Tensor, nn
from torch.nn import functional

from dataset import list_photo_names, read_photo, resize_square
from network import (
    COARSE_SIZE,
    INPUT_SIZE,
    CoarseNetwork,
    EdgeRefiner,
    load_coarse_network,
    resize_features,
)

PARITY_PHOTO_COUNT = 16
MAX_MEAN_DIFFERENCE = 0.05
# Scales the presence logit so that its sigmoid acts as a gate instead of dimming the mask.
PRESENCE_GAIN = 16
# Above zero because training batches are mostly garments. It rejects most validation crops;
# 7 would also reject the flat, drawn shoes in cutoutSegmenter.test.ts.
PRESENCE_THRESHOLD = 6.0


def clamp_to_neighbourhood(refined: Tensor, coarse: Tensor) -> Tensor:
    """Bound `refined` by the nearby `coarse` logits: edges may move, but no hole can open."""
    upper_bound = resize_features(functional.max_pool2d(coarse, 3, 1, 1), INPUT_SIZE)
    lower_bound = resize_features(-functional.max_pool2d(-coarse, 3, 1, 1), INPUT_SIZE)
    return torch.minimum(torch.maximum(refined, lower_bound), upper_bound)


class CutoutModel(nn.Module):
    """Maps [1, S, S, 4] RGBA in 0-255 to a [1, S, S, 1] mask in 0-255, zero with no garment."""

    def __init__(self, coarse: CoarseNetwork, refiner: EdgeRefiner) -> None:
        super().__init__()
        self.coarse = coarse
        self.refiner = refiner

    def forward(self, rgba: Tensor) -> Tensor:
        images = (rgba[..., :3] * (2 / 255) - 1).permute(0, 3, 1, 2)
        coarse = self.coarse(resize_features(images, COARSE_SIZE))
        upsampled = resize_features(coarse.mask, INPUT_SIZE)
        refined = clamp_to_neighbourhood(self.refiner(images, upsampled), coarse.mask)
        # The refiner is trained on displaced masks, so by itself it moves edges too far.
        logits = (upsampled + refined) * 0.5
        gate = torch.sigmoid((coarse.presence - PRESENCE_THRESHOLD) * PRESENCE_GAIN) * 255
        return (logits.sigmoid() * gate).permute(0, 2, 3, 1)


def convert_model(model: CutoutModel) -> bytes:
    """Return the TFLite flatbuffer. Float16 weights would run four times slower in LiteRT.js."""
    sample_inputs = (torch.zeros(1, INPUT_SIZE, INPUT_SIZE, 4),)
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory) / "model.tflite"
        litert_torch.convert(model, sample_inputs).export(str(path))
        return path.read_bytes()


@torch.no_grad()
def measure_difference(model: CutoutModel, content: bytes, data_directory: Path) -> float:
    """Return the largest per-photo mean absolute difference between PyTorch and TFLite."""
    interpreter = Interpreter(model_content=content)
    interpreter.allocate_tensors()
    differences = []
    for name in list_photo_names(data_directory, "validation")[:PARITY_PHOTO_COUNT]:
        photo = resize_square(read_photo(data_directory, name), INPUT_SIZE)
        rgba = cv2.cvtColor(photo, cv2.COLOR_RGB2RGBA)[None].astype(np.float32)
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], rgba)
        interpreter.invoke()
        actual = interpreter.get_tensor(interpreter.get_output_details()[0]["index"])
        differences.append(float(np.abs(actual - model(torch.from_numpy(rgba)).numpy()).mean()))
    return max(differences)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True, help="holds photos.csv and photos/")
    parser.add_argument("--coarse", type=Path, required=True, help="output of train_coarse.py")
    parser.add_argument("--refiner", type=Path, required=True, help="output of train_refiner.py")
    parser.add_argument("--output", type=Path, required=True, help=".tflite file to write")
    arguments = parser.parse_args()

    refiner = EdgeRefiner()
    refiner.load_state_dict(torch.load(arguments.refiner))
    model = CutoutModel(load_coarse_network(arguments.coarse), refiner)
    model.to(memory_format=torch.contiguous_format).eval()
    content = convert_model(model)
    difference = measure_difference(model, content, arguments.data)
    if difference > MAX_MEAN_DIFFERENCE:
        raise ValueError(
            f"TFLite differs from PyTorch by {difference}, limit {MAX_MEAN_DIFFERENCE}"
        )
    arguments.output.write_bytes(content)
    print(f"Wrote {len(content)} bytes; mean difference from PyTorch {difference:.4f} of 255")


if __name__ == "__main__":
    main()
