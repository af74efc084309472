"""Celery's configuration, which the API shares with the workers so that it can send them tasks."""

from typing import Annotated, cast

from celery import Celery
from fastapi import BackgroundTasks, Depends, Request

from visitseal.database import build_driver_url
from visitseal.settings import Settings


def create_celery_app(settings: Settings) -> Celery:
    database_url = build_driver_url(settings.database_url).render_as_string(hide_password=False)
    celery_app = Celery("visitseal", broker=settings.celery_broker_url or f"sqla+{database_url}")
    celery_app.conf.update(task_ignore_result=True)
    return celery_app


class TaskQueue:
    """Sends tasks after the response, and so after the commit. A refused request sends none."""

    def __init__(self, request: Request, background_tasks: BackgroundTasks) -> None:
        self._celery_app = cast(Celery, request.app.state.celery_app)
        self._background_tasks = background_tasks

    def enqueue_task(self, name: str, *arguments: str) -> None:
        self._background_tasks.add_task(self._celery_app.send_task, name, arguments)


TaskQueueDep = Annotated[TaskQueue, Depends()]
