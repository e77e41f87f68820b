from celery import shared_task
from celery.schedules import crontab

from tabbas.notifications.tasks import send_operations_mail
from tabbas.reports.daily_summary import build_daily_summary
from tabbas.task_queue import schedule_periodic_task


@shared_task
def send_daily_summary() -> None:
    subject, body = build_daily_summary()
    send_operations_mail.delay(subject, body)


# Celery's time zone is Africa/Lagos.
schedule_periodic_task(f"{__name__}.send_daily_summary", crontab(hour=7, minute=0))
