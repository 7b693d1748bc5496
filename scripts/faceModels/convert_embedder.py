"""Converts dlib's face recognition network to TensorFlow Lite. See docs/people.md."""

import argparse
import hashlib
from pathlib import Path

import numpy as np
import tensorflow as tf
from read_dlib_weights import Convolution, read_convolutions, read_output_matrix

SOURCE_SHA256 = "55533b28a95800a551ba546ba62fe69625c7e95a7061c338adffead08719da30"
INPUT_SHAPE = (1, 150, 150, 3)
CHANNEL_MEANS = (122.782, 117.001, 104.298)
PHASE_COUNT = 64
# A larger scale spreads embeddings further apart, which raises precision and lowers recall.
PHASE_SCALE = 17


def apply_convolution(features: tf.Tensor, layer: Convolution) -> tf.Tensor:
    padding = "SAME" if layer.stride == 1 else "VALID"
    return tf.nn.bias_add(tf.nn.conv2d(features, layer.filters, layer.stride, padding), layer.biases)


def pad_to_shape(features: tf.Tensor, shape: np.ndarray) -> tf.Tensor:
    return tf.pad(features, [(0, target - size) for size, target in zip(features.shape, shape, strict=True)])


def apply_residual_block(features: tf.Tensor, first: Convolution, second: Convolution) -> tf.Tensor:
    residual = apply_convolution(tf.nn.relu(apply_convolution(features, first)), second)
    if first.stride == 1:
        return tf.nn.relu(residual + features)
    skip = tf.nn.avg_pool2d(features, 2, 2, "VALID")
    shape = np.maximum(residual.shape, skip.shape)
    return tf.nn.relu(pad_to_shape(residual, shape) + pad_to_shape(skip, shape))


def compute_phase_matrix(output_matrix: np.ndarray) -> np.ndarray:
    """Returns the projection from features to phases.

    dlib was trained for Euclidean distance, and all of its outputs lie within cosine distance 0.4.
    The cosines and sines of these phases turn a Euclidean distance into a cosine distance.
    """
    directions = np.linalg.svd(output_matrix.astype(np.float64))[2][:PHASE_COUNT].T
    directions *= np.sign(directions[np.abs(directions).argmax(axis=0), np.arange(PHASE_COUNT)])
    hadamard = np.ones((1, 1))
    while len(hadamard) < PHASE_COUNT:
        hadamard = np.block([[hadamard, hadamard], [hadamard, -hadamard]])
    return (output_matrix @ directions @ hadamard * PHASE_SCALE / PHASE_COUNT**0.5).astype(np.float32)


def convert_network(content: bytes) -> bytes:
    stem, *layers = read_convolutions(content)
    phase_matrix = compute_phase_matrix(read_output_matrix(content))

    @tf.function(input_signature=[tf.TensorSpec(INPUT_SHAPE, tf.float32)], autograph=False)
    def compute_embedding(image: tf.Tensor) -> tf.Tensor:
        features = tf.nn.relu(apply_convolution((image - CHANNEL_MEANS) / 256, stem))
        features = tf.nn.max_pool2d(features, 3, 2, "VALID")
        for first, second in zip(layers[::2], layers[1::2], strict=True):
            features = apply_residual_block(features, first, second)
        phases = tf.matmul(tf.reduce_mean(features, axis=(1, 2)), phase_matrix)
        return tf.concat([tf.cos(phases), tf.sin(phases)], axis=1) / PHASE_COUNT**0.5

    converter = tf.lite.TFLiteConverter.from_concrete_functions([compute_embedding.get_concrete_function()])
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    return converter.convert()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_path", type=Path, help="dlib_face_recognition_resnet_model_v1.dat")
    parser.add_argument("output_path", type=Path)
    arguments = parser.parse_args()
    content = arguments.source_path.read_bytes()
    sha256 = hashlib.sha256(content).hexdigest()
    if sha256 != SOURCE_SHA256:
        parser.error(f"source_path has SHA-256 {sha256}, expected {SOURCE_SHA256}")
    arguments.output_path.write_bytes(convert_network(content))


if __name__ == "__main__":
    main()
