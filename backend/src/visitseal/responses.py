from fastapi import Response


class JsonTextResponse(Response):
    """JSON that is already serialised."""

    media_type = "application/json"
