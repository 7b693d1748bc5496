"""Reads the layers of dlib's face recognition network from its serialized form."""

import math
import re
from dataclasses import dataclass

import numpy as np


@dataclass(frozen=True)
class Convolution:
    filters: np.ndarray
    """Rows, columns, input channels, output channels."""
    biases: np.ndarray
    stride: int


class LayerReader:
    def __init__(self, content: bytes, offset: int) -> None:
        self.content = content
        self.offset = offset

    def read_integer(self) -> int:
        """Reads a length in the low 4 bits of one byte, then that many little-endian bytes."""
        start = self.offset + 1
        self.offset = start + (self.content[self.offset] & 0x0F)
        return int.from_bytes(self.content[start : self.offset], "little")

    def read_tensor(self) -> np.ndarray:
        _version, *dimensions = (self.read_integer() for _ in range(5))
        values = np.frombuffer(self.content, "<f4", math.prod(dimensions), self.offset)
        self.offset += values.nbytes
        return values


def find_layers(content: bytes, tag: bytes) -> list[LayerReader]:
    """Returns a reader after each length-prefixed `tag`, from the network's input to its output."""
    pattern = re.escape(bytes([1, len(tag)]) + tag)
    return [LayerReader(content, match.end()) for match in re.finditer(pattern, content)]


def read_convolution(convolution: LayerReader, affine: LayerReader) -> Convolution:
    """Folds the affine layer into the convolution that precedes it."""
    parameters = convolution.read_tensor()
    filter_count, row_count, column_count, stride = (convolution.read_integer() for _ in range(4))
    filters = parameters[:-filter_count].reshape(filter_count, -1, row_count, column_count)
    gamma, beta = np.split(affine.read_tensor(), 2)
    return Convolution(filters.transpose(2, 3, 1, 0) * gamma, parameters[-filter_count:] * gamma + beta, stride)


def read_convolutions(content: bytes) -> list[Convolution]:
    layers = zip(find_layers(content, b"con_4"), find_layers(content, b"affine_"), strict=True)
    return [read_convolution(convolution, affine) for convolution, affine in layers]


def read_output_matrix(content: bytes) -> np.ndarray:
    (layer,) = find_layers(content, b"fc_2")
    output_count, input_count = layer.read_integer(), layer.read_integer()
    return layer.read_tensor().reshape(input_count, output_count)
