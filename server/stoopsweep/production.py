"""Settings and adapters of the production entry points."""

from typing import Annotated, Literal

from pydantic import BeforeValidator, HttpUrl, SecretStr
from pydantic_settings import SettingsConfigDict

from stoopsweep.adapters.celery_job_queue import CeleryJobQueue
from stoopsweep.adapters.file_media_storage import FileMediaStorage
from stoopsweep.adapters.http_sms_sender import HttpSMSSender
from stoopsweep.adapters.interfaces import Adapters
from stoopsweep.adapters.smtp_email_sender import SMTPEmailSender, SMTPSettings
from stoopsweep.adapters.system_clock import SystemClock
from stoopsweep.core.settings import Settings
from stoopsweep.notifications.socket_push_sender import SocketPushSender


class ProductionSettings(Settings, SMTPSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    log_level: Annotated[Literal["info", "warning"], BeforeValidator(str.lower)] = "info"
    sms_gateway_url: HttpUrl | None = None
    sms_gateway_token: SecretStr | None = None


def create_production_adapters(settings: ProductionSettings) -> Adapters:
    return Adapters(
        clock=SystemClock(),
        email_sender=SMTPEmailSender(settings),
        sms_sender=_create_sms_sender(settings),
        push_sender=SocketPushSender(settings),
        media_storage=FileMediaStorage(settings.media_directory),
        job_queue=CeleryJobQueue(redis_url=str(settings.redis_url), redis_namespace=settings.redis_namespace),
    )


def _create_sms_sender(settings: ProductionSettings) -> HttpSMSSender | None:
    if settings.sms_gateway_url is None:
        return None
    token = settings.sms_gateway_token
    return HttpSMSSender(
        gateway_url=str(settings.sms_gateway_url), bearer_token=token.get_secret_value() if token else None
    )
