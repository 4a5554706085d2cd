"""Train one stage of the coarse network for a fixed wall-clock duration.

Single-threaded workers update shared weights without locks (Hogwild). On a busy CPU this is
faster than one multi-threaded process, which waits for its slowest thread after every operator.
"""

import argparse
import itertools
import multiprocessing
import random
import time
from pathlib import Path

import cv2
import numpy as np
import torch
from pytorch_optimizer import SOAP
from torch import Tensor
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from augmentation import augment_sample, create_negative_sample
from dataset import Sample, load_samples, resize_square
from encoder import load_pretrained_weights
from metrics import compute_mask_loss, validate_network
from network import COARSE_SIZE, CoarseNetwork, load_coarse_network, stack_photos, stack_pixels
from textures import TextureLibrary

POSITIVES_PER_BATCH = 15
ENCODER_RATE_FACTOR = 0.4
WARMUP_STEP_COUNT = 60
CHECKPOINT_INTERVAL_SECONDS = 240


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--data", type=Path, required=True, help="holds photos.csv, photos/, masks/"
    )
    parser.add_argument("--labels", type=Path, required=True, help="output of relabel.py")
    weights = parser.add_mutually_exclusive_group(required=True)
    weights.add_argument("--encoder", type=Path, help="objectron_solution_packed_assets.data")
    weights.add_argument("--resume", type=Path, help="checkpoint of the previous stage")
    parser.add_argument("--output", type=Path, required=True, help="checkpoint to write")
    parser.add_argument("--minutes", type=float, required=True)
    parser.add_argument(
        "--learning-rates", type=float, nargs=2, required=True, metavar=("START", "END")
    )
    parser.add_argument(
        "--size", type=int, default=COARSE_SIZE, help="a multiple of 32; smaller trains faster"
    )
    parser.add_argument("--workers", type=int, default=2)
    return parser.parse_args()


def create_network(arguments: argparse.Namespace, samples: list[Sample]) -> CoarseNetwork:
    if arguments.resume:
        return load_coarse_network(arguments.resume)
    network = CoarseNetwork()
    network.to(memory_format=torch.channels_last)
    photos = [resize_square(sample.photo, arguments.size) for sample in random.sample(samples, 96)]
    load_pretrained_weights(network.encoder, arguments.encoder, stack_photos(photos))
    return network


def is_dense_convolution(weight: Tensor) -> bool:
    return weight.ndim == 4 and min(weight.shape[:2]) > 1


def create_optimizers(network: CoarseNetwork) -> list[torch.optim.Optimizer]:
    """SOAP trains the dense convolutions. AdamW trains the rest, which it would only slow down."""
    dense_groups: list[dict[str, object]] = []
    other_groups: list[dict[str, object]] = []
    for name, module in network.named_children():
        rate_factor = ENCODER_RATE_FACTOR if name == "encoder" else 1
        parameters = [value for value in module.parameters() if value.requires_grad]
        dense = [value for value in parameters if is_dense_convolution(value)]
        other = [value for value in parameters if not is_dense_convolution(value)]
        dense_groups.append({"params": dense, "rate_factor": rate_factor})
        other_groups.append({"params": other, "rate_factor": rate_factor})
    options = {"betas": (0.88, 0.99), "weight_decay": 0.03}
    return [
        SOAP(dense_groups, precondition_frequency=30, max_precondition_dim=200, **options),
        torch.optim.AdamW(other_groups, fused=True, **options),
    ]


def compute_batch_loss(network: CoarseNetwork, positives: list[Sample], negative: Sample) -> Tensor:
    batch = [*positives, negative]
    logits = network(stack_photos([sample.photo for sample in batch]))
    labels = stack_pixels([sample.label for sample in batch])
    presence = torch.tensor([1.0] * len(positives) + [0.0])
    return (
        compute_mask_loss(logits.mask, labels)
        + 0.3 * compute_mask_loss(logits.auxiliary_mask, labels)
        + 0.3 * functional.binary_cross_entropy_with_logits(logits.presence.flatten(), presence)
    )


def save_checkpoint(network: CoarseNetwork, path: Path) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save(network.state_dict(), temporary_path)
    temporary_path.replace(path)


def run_worker(
    worker_index: int,
    network: CoarseNetwork,
    samples: list[Sample],
    textures: TextureLibrary,
    arguments: argparse.Namespace,
) -> None:
    """Train until the deadline. Worker 0 also averages the weights and writes checkpoints."""
    np.random.seed()  # A forked worker inherits its parent's NumPy generator state.
    sampling_weights = [sample.sampling_weight for sample in samples]
    validation_samples = load_samples(
        arguments.data, arguments.labels, "validation", arguments.size
    )
    optimizers = create_optimizers(network)
    average = AveragedModel(
        network, multi_avg_fn=get_ema_multi_avg_fn(0.995), use_buffers=True
    ).eval()
    network.train()
    start_time = checkpoint_time = time.monotonic()
    for step in itertools.count(1):
        progress = (time.monotonic() - start_time) / (60 * arguments.minutes)
        rate = float(np.interp(progress, [0, 1], arguments.learning_rates)) * min(
            1, step / WARMUP_STEP_COUNT
        )
        positives = [
            augment_sample(sample, arguments.size, textures)
            for sample in random.choices(samples, sampling_weights, k=POSITIVES_PER_BATCH)
        ]
        loss = compute_batch_loss(
            network, positives, create_negative_sample(arguments.size, textures)
        )
        network.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 2, foreach=True)
        for optimizer in optimizers:
            for group in optimizer.param_groups:
                group["lr"] = rate * group["rate_factor"]
            optimizer.step()
        if worker_index == 0:
            average.update_parameters(network)
            if progress >= 1 or time.monotonic() - checkpoint_time > CHECKPOINT_INTERVAL_SECONDS:
                checkpoint_time = time.monotonic()
                save_checkpoint(average.module, arguments.output)
                summary = validate_network(average.module, validation_samples)
                print(f"{progress:.0%}, step {step}, loss {loss.item():.3f}: {summary}", flush=True)
        if progress >= 1:
            return


def main() -> None:
    arguments = parse_arguments()
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)
    samples = load_samples(arguments.data, arguments.labels, "train", arguments.size * 5 // 4)
    textures = TextureLibrary(samples)
    network = create_network(arguments, samples)
    network.share_memory()
    context = multiprocessing.get_context("fork")
    workers = [
        context.Process(target=run_worker, args=(index, network, samples, textures, arguments))
        for index in range(arguments.workers)
    ]
    for worker in workers:
        worker.start()
    for worker in workers:
        worker.join()
        if worker.exitcode != 0:
            raise RuntimeError(f"{worker.name} exited with code {worker.exitcode}")


if __name__ == "__main__":
    main()
