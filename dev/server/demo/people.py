"""The staff of both companies, with their departments and titles."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import Decimal
from random import Random
from uuid import UUID

from schwifty import IBAN
from sqlalchemy.ext.asyncio import AsyncSession

from demo.companies import COUNTRY, CREATED_AT, MAIN_COMPANY, SMALL_COMPANY, DemoCompany
from demo.records import insert_missing
from shiftmark.employees.models import DEFAULT_WORKING_DAYS, Employee, EmployeeStatus, Role
from shiftmark.organization.models import Department, Title
from shiftmark.text import fold_text

TUESDAY_TO_SATURDAY = (2, 3, 4, 5, 6)
WEDNESDAY_TO_SUNDAY = (3, 4, 5, 6, 7)
SUNDAY_TO_THURSDAY = (1, 2, 3, 4, 7)


@dataclass(frozen=True)
class Person:
    full_name: str
    department: str
    title: str
    working_days: tuple[int, ...] = DEFAULT_WORKING_DAYS
    role: Role = Role.EMPLOYEE
    annual_leave_days: int = 26
    company: DemoCompany = MAIN_COMPANY
    has_exited: bool = False
    # A person with a description is a demo login in the panel.
    description: str = ""

    @property
    def id(self) -> UUID:
        return self.company.derive_id("employee", self.full_name)

    @property
    def email(self) -> str:
        return f"{fold_text(self.full_name.split()[0])}@{self.company.domain}"

    @property
    def department_id(self) -> UUID:
        return self.company.derive_id("department", self.department)

    @property
    def title_id(self) -> UUID:
        return self.company.derive_id("title", self.title)


# Each founder precedes their staff, whose rows refer to the founder's.
PEOPLE = [
    Person(
        "Daniel Okafor",
        "Operations",
        "Operations Manager",
        role=Role.MANAGER,
        annual_leave_days=30,
        description="Operations manager",
    ),
    Person(
        "Priya Nair",
        "People",
        "HR Manager",
        role=Role.MANAGER,
        annual_leave_days=30,
        description="HR manager",
    ),
    Person(
        "Maya Demir",
        "Operations",
        "Security Officer",
        annual_leave_days=14,
        description="Can clock in now by any method; 14 leave days",
    ),
    Person("Sofia Rossi", "Facilities", "Technician", description="Can clock in now, by QR only"),
    Person("Jonas Silva", "Operations", "Security Officer", description="On shift"),
    Person("Lena Fischer", "Operations", "Security Officer", description="On a break"),
    Person("Omar Haddad", "Operations", "Security Officer", description="Not in yet"),
    Person(
        "Katarzyna Nowak",
        "Operations",
        "Operations Lead",
        annual_leave_days=28,
        description="Decides the first step of leave; not a manager",
    ),
    Person("Emre Öztürk", "Operations", "Security Officer", TUESDAY_TO_SATURDAY),
    Person("Amara Diallo", "Operations", "Security Officer", WEDNESDAY_TO_SUNDAY),
    Person("Felix Braun", "Operations", "Security Officer", SUNDAY_TO_THURSDAY),
    Person("Viktor Petrenko", "Operations", "Security Officer", WEDNESDAY_TO_SUNDAY),
    Person("Samir Benali", "Operations", "Security Officer", SUNDAY_TO_THURSDAY),
    Person("Ingrid Sørensen", "Operations", "Control Room Operator", TUESDAY_TO_SATURDAY),
    Person("Kwame Mensah", "Operations", "Control Room Operator", SUNDAY_TO_THURSDAY),
    Person("Jürgen Weiß", "Facilities", "Facilities Lead", annual_leave_days=28),
    Person("Linh Nguyen", "Facilities", "Technician", TUESDAY_TO_SATURDAY),
    Person("Mateo García", "Facilities", "Technician", WEDNESDAY_TO_SUNDAY),
    Person("Fatima Zahra El Amrani", "Cleaning", "Cleaning Lead", annual_leave_days=28),
    Person("Ana Popescu", "Cleaning", "Cleaner", TUESDAY_TO_SATURDAY),
    Person("Milan Jovanović", "Cleaning", "Cleaner", SUNDAY_TO_THURSDAY),
    Person("Grace Adeyemi", "Cleaning", "Cleaner", WEDNESDAY_TO_SUNDAY),
    Person("Charlotte Meyer-Lindenberg", "Reception", "Receptionist"),
    Person("Yuki Tanaka", "Reception", "Receptionist", TUESDAY_TO_SATURDAY),
    Person("Noah Schneider", "People", "Payroll Specialist"),
    Person(
        "Tobias Krüger",
        "Operations",
        "Security Officer",
        has_exited=True,
        description="Has left the company and cannot sign in",
    ),
    Person(
        "Hanna Vogel",
        "Office",
        "Owner",
        role=Role.MANAGER,
        company=SMALL_COMPANY,
        description="Manager of a second, small company",
    ),
    Person(
        "Erik Lindqvist",
        "Maintenance",
        "Caretaker",
        company=SMALL_COMPANY,
        description="Employee of the small company",
    ),
]
PEOPLE_BY_NAME = {person.full_name: person for person in PEOPLE}


def _choose_hire_date(person: Person) -> date:
    if person.full_name == person.company.founder_name:
        return CREATED_AT.date()
    random = Random(person.full_name)
    return date(random.randint(2020, 2024), random.randint(1, 12), random.choice([1, 15]))


def _generate_iban(person: Person) -> str | None:
    """The bank code is made up. Maya has no IBAN, for trying the form."""
    if person.full_name == "Maya Demir":
        return None
    account_code = str(Random(person.full_name).randrange(10**9, 10**10))
    return IBAN.generate(COUNTRY, bank_code="12345678", account_code=account_code).compact


def _build_employee(person: Person, now: datetime) -> Employee:
    return Employee(
        **person.company.build_author_fields(),
        id=person.id,
        email=person.email,
        full_name=person.full_name,
        role=person.role,
        status=EmployeeStatus.EXITED if person.has_exited else EmployeeStatus.ACTIVE,
        hire_date=_choose_hire_date(person),
        exit_date=now.date() - timedelta(days=40) if person.has_exited else None,
        annual_leave_days=Decimal(person.annual_leave_days),
        working_days=list(person.working_days),
        iban=_generate_iban(person),
    )


async def seed_people(session: AsyncSession, now: datetime) -> None:
    # A department refers to its author, so employees are inserted first and assigned last.
    employees = {person: _build_employee(person, now) for person in PEOPLE}
    new_employees = await insert_missing(session, list(employees.values()))

    departments, titles = {}, {}
    for person in PEOPLE:
        author_fields = person.company.build_author_fields()
        departments[person.department_id] = Department(
            **author_fields, id=person.department_id, name=person.department
        )
        titles[person.title_id] = Title(**author_fields, id=person.title_id, name=person.title)
    await insert_missing(session, list(departments.values()))
    await insert_missing(session, list(titles.values()))

    for person, employee in employees.items():
        if employee in new_employees:
            employee.department_id = person.department_id
            employee.title_id = person.title_id
