from flask import Response

from tabbas.accounts.authorization import allow_agents, allow_all_roles, get_current_account
from tabbas.api import create_blueprint
from tabbas.errors import InvalidInputError
from tabbas.media.images import create_thumbnail
from tabbas.media.models import Media
from tabbas.media.request_body import parse_start_offset, read_available_body
from tabbas.media.schemas import MediaPath, MediaQuery, MediaRegistration, UploadStatus
from tabbas.media.service import (
    append_part,
    get_media,
    read_media_content,
    register_media,
    reset_upload,
)
from tabbas.providers.service import get_agent_provider
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("media")

JPEG_CONTENT = {"content": {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}}


def build_upload_status(media: Media) -> UploadStatus:
    return UploadStatus(
        remote_key=media.id, upload_url=f"/media/{media.id}", received_bytes=media.received_bytes
    )


@blueprint.post("/media", responses={200: UploadStatus})
@allow_agents
def create_media(body: MediaRegistration) -> UploadStatus:
    agent = get_current_account()
    if body.provider_id:
        get_agent_provider(agent, body.provider_id)
    media = register_media(agent, body, body.provider_id)
    commit_transaction()
    return build_upload_status(media)


@blueprint.put(
    "/media/<key>",
    responses={200: UploadStatus},
    openapi_extensions={"requestBody": {**JPEG_CONTENT, "required": True}},
)
@allow_agents
def upload_media(path: MediaPath) -> UploadStatus:
    """Store the whole JPEG, or the part that Content-Range names."""
    media = get_media(get_current_account(), path.key)
    start_offset = parse_start_offset(media.bytes)
    # Return the database connection to the pool while a slow client sends the body.
    commit_transaction()
    part = read_available_body(media.bytes)
    try:
        append_part(media, start_offset, part)
    except InvalidInputError:
        reset_upload(media)
        commit_transaction()
        raise
    commit_transaction()
    return build_upload_status(media)


@blueprint.get("/media/<key>", responses={200: dict(JPEG_CONTENT)})
@allow_all_roles
def download_media(path: MediaPath, query: MediaQuery) -> Response:
    content = read_media_content(get_current_account(), path.key)
    return Response(
        create_thumbnail(content) if query.thumbnail else content, mimetype="image/jpeg"
    )
