"""Who works where and when, and what each person is doing when the servers start."""

from dataclasses import dataclass
from datetime import time
from enum import Enum, auto

from demo.people import PEOPLE_BY_NAME, Person
from demo.points import (
    CAR_PARK,
    CONTROL_ROOM,
    LOBBY,
    NORTH_GATE,
    SOUTH_GATE,
    WAREHOUSE,
    WORKSHOP,
    DemoPoint,
)

EARLY = (time(6), time(14))
DAY = (time(9), time(17))
EVENING = (time(14), time(22))
NIGHT = (time(22), time(6))


class CurrentState(Enum):
    ON_SHIFT = auto()
    ON_BREAK = auto()
    NOT_IN = auto()
    ABOUT_TO_START = auto()
    LATER = auto()
    TONIGHT = auto()


@dataclass(frozen=True)
class Assignment:
    full_name: str
    point: DemoPoint
    regular_hours: tuple[time, time]
    state: CurrentState = CurrentState.ON_SHIFT

    @property
    def person(self) -> Person:
        return PEOPLE_BY_NAME[self.full_name]


ROSTER = [
    Assignment("Maya Demir", NORTH_GATE, DAY, CurrentState.ABOUT_TO_START),
    Assignment("Sofia Rossi", WAREHOUSE, DAY, CurrentState.ABOUT_TO_START),
    Assignment("Lena Fischer", LOBBY, EARLY, CurrentState.ON_BREAK),
    Assignment("Omar Haddad", SOUTH_GATE, DAY, CurrentState.NOT_IN),
    Assignment("Jonas Silva", CAR_PARK, DAY),
    Assignment("Katarzyna Nowak", CONTROL_ROOM, DAY),
    Assignment("Emre Öztürk", NORTH_GATE, EARLY),
    Assignment("Amara Diallo", SOUTH_GATE, EARLY),
    Assignment("Felix Braun", NORTH_GATE, EVENING),
    Assignment("Ingrid Sørensen", CONTROL_ROOM, EARLY),
    Assignment("Kwame Mensah", CONTROL_ROOM, EVENING),
    Assignment("Jürgen Weiß", WAREHOUSE, DAY),
    Assignment("Linh Nguyen", CAR_PARK, EARLY),
    Assignment("Mateo García", WAREHOUSE, EVENING),
    Assignment("Fatima Zahra El Amrani", LOBBY, EARLY),
    Assignment("Ana Popescu", WAREHOUSE, EARLY),
    Assignment("Milan Jovanović", LOBBY, EVENING),
    Assignment("Charlotte Meyer-Lindenberg", LOBBY, DAY),
    Assignment("Grace Adeyemi", CAR_PARK, EVENING, CurrentState.LATER),
    Assignment("Yuki Tanaka", LOBBY, EVENING, CurrentState.LATER),
    Assignment("Viktor Petrenko", NORTH_GATE, NIGHT, CurrentState.TONIGHT),
    Assignment("Samir Benali", SOUTH_GATE, NIGHT, CurrentState.TONIGHT),
    Assignment("Erik Lindqvist", WORKSHOP, DAY, CurrentState.ABOUT_TO_START),
]
