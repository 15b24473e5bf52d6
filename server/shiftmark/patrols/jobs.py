from datetime import timedelta

from shiftmark.job import Job

PATROLS_JOBS: dict[Job, timedelta] = {}
