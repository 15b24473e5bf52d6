from datetime import timedelta

from shiftmark.job import Job

EMPLOYMENT_JOBS: dict[Job, timedelta] = {}
