from io import BytesIO

from PIL import Image

from tabbas.errors import InvalidInputError

MAX_PIXEL_COUNT = 25_000_000
THUMBNAIL_SIZE = (400, 400)


def check_jpeg(content: bytes) -> None:
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # Decoding at a reduced scale reads every block with a fraction of the memory.
            image.draft("L", THUMBNAIL_SIZE)
            image.load()
    except Image.DecompressionBombError:
        raise InvalidInputError(
            f"image exceeds {MAX_PIXEL_COUNT} pixels", code="invalid_image", field="body"
        ) from None
    except OSError:
        raise InvalidInputError(
            "body is not a valid JPEG", code="invalid_image", field="body"
        ) from None


def create_thumbnail(content: bytes) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        image.thumbnail(THUMBNAIL_SIZE)
        image.save(output, "JPEG", quality=70)
    return output.getvalue()
