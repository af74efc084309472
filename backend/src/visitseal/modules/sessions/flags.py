from datetime import datetime, timedelta

from visitseal.modules.attestations.schemas import Flag
from visitseal.modules.sessions.schemas import MAX_DURATION, SessionUpload

MAX_CLOCK_SKEW = timedelta(minutes=5)


def is_clock_skewed(device_time: datetime | None, server_time: datetime) -> bool:
    return device_time is not None and abs(device_time - server_time) > MAX_CLOCK_SKEW


def list_flags(
    upload: SessionUpload, *, has_clock_skew: bool, has_overlap: bool, is_former_member: bool
) -> list[Flag]:
    conditions = {
        Flag.CLOCK_MOVED_BACK: upload.clock_moved_back,
        Flag.CLOCK_SKEW: has_clock_skew,
        Flag.DURATION_CAPPED: upload.end_at == upload.start_at + MAX_DURATION,
        Flag.FORMER_MEMBER: is_former_member,
        Flag.MOCK_LOCATION: upload.start_mocked or upload.end_mocked,
        Flag.OVERLAP: has_overlap,
    }
    return sorted(flag for flag, is_set in conditions.items() if is_set)
