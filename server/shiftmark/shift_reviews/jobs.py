from datetime import timedelta

from shiftmark.job import Job

SHIFT_REVIEWS_JOBS: dict[Job, timedelta] = {}
