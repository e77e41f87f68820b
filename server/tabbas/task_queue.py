"""Celery configuration. Each feature declares its tasks in its own tasks.py."""

from datetime import timedelta
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from tabbas.config import Settings

BEAT_SCHEDULE: dict[str, dict[str, object]] = {}


def schedule_periodic_task(task_name: str, schedule: timedelta | crontab) -> None:
    BEAT_SCHEDULE[task_name] = {"task": task_name, "schedule": schedule}


def configure_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is not subscriptable at runtime.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=settings.redis_url.get_secret_value(),
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": 2,
            "max_retries": 0,
        },
        # A request must not wait for Redis; periodic tasks enqueue lost work again.
        task_publish_retry=False,
        task_acks_late=True,
        task_ignore_result=True,
        timezone="Africa/Lagos",
        beat_schedule=BEAT_SCHEDULE,
    )
    celery_app.set_default()
    app.extensions["celery"] = celery_app
