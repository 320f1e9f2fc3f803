"""The canonical form of measured values. The limits catch typing errors and judge nothing."""

import re

from nahbei.logbook.models import HealthKind

DECIMAL_PATTERN = re.compile(r"[0-9]{1,3}(\.[0-9]{1,2})?")
BLOOD_PRESSURE_PATTERN = re.compile(r"([0-9]{2,3})/([0-9]{2,3})")
RANGES = {
    HealthKind.WEIGHT: (1, 350),
    HealthKind.TEMPERATURE: (30, 45),
    HealthKind.PAIN: (0, 10),
}
SYSTOLIC_RANGE = range(50, 301)
DIASTOLIC_RANGE = range(20, 201)


def is_valid_health_value(kind: HealthKind, value: str) -> bool:
    if kind == HealthKind.OTHER:
        return True
    if kind == HealthKind.BLOOD_PRESSURE:
        return _is_valid_blood_pressure(value)
    minimum, maximum = RANGES[kind]
    return bool(DECIMAL_PATTERN.fullmatch(value)) and minimum <= float(value) <= maximum


def _is_valid_blood_pressure(value: str) -> bool:
    match = BLOOD_PRESSURE_PATTERN.fullmatch(value)
    if match is None:
        return False
    systolic, diastolic = int(match[1]), int(match[2])
    return systolic in SYSTOLIC_RANGE and diastolic in DIASTOLIC_RANGE and systolic > diastolic
