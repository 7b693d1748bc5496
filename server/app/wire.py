"""The base class and the field types of request and response bodies."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from app.limits import KIB, MIB

MAX_SAFE_INTEGER = 2**53 - 1
MAX_VERSION = 2**31 - 2
BASE64_PATTERN = r"^[A-Za-z0-9+/]+={0,2}$"
SHA256_HEX_PATTERN = r"^[0-9a-f]{64}$"


class WireModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )


ContentHash = Annotated[str, Field(pattern=SHA256_HEX_PATTERN)]
Base64Key = Annotated[str, Field(pattern=r"^[A-Za-z0-9+/]{43}=$")]
WrappedKey = Annotated[str, Field(pattern=BASE64_PATTERN, max_length=256)]
SmallCiphertext = Annotated[str, Field(pattern=BASE64_PATTERN, max_length=16 * KIB)]
LargeCiphertext = Annotated[str, Field(pattern=BASE64_PATTERN, max_length=8 * MIB)]
BaseVersion = Annotated[int, Field(ge=0, le=MAX_VERSION)]
Revision = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Token = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]+$", max_length=128)]
Password = Annotated[str, Field(min_length=1, max_length=1024)]
NewPassword = Annotated[str, Field(min_length=8, max_length=1024)]
